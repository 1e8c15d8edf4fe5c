import fc from "fast-check";
import { cutPieces, openingOf, splitLinks } from "./text-pieces";

const fragments = [
  "https://",
  "javascript:",
  "file:///",
  "www.",
  "example.com",
  "@",
  "/a?b=1",
  "\\",
  "<b>",
  " ",
  "\n",
  "🧀",
];
const typed = fc
  .array(fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: "grapheme" })), { maxLength: 120, size: "max" })
  .map((parts) => parts.join(""));
const seeded = { seed: 4, numRuns: 300 };

const linksIn = (text: string) => splitLinks(text).flatMap(({ href }) => href ?? []);

test.each([
  ["See https://example.com/cave.", ["https://example.com/cave"]],
  ["(www.example.it/listino), then example.com", ["https://www.example.it/listino", "https://example.com"]],
  ["12.50 a kilo, 2.5 kg", []],
  ["chef@example.com", []],
  ["javascript:alert(1) file:///etc/passwd ftp://example.com larder://posts/1", []],
  ["https://bank.example.com@thief.example.com", []],
])("the links in %j", (text, links) => {
  expect(linksIn(text)).toEqual(links);
});

test("pieces add up to the text, and link only to the web", () => {
  fc.assert(
    fc.property(typed, (text) => {
      expect(splitLinks(text).reduce((all, piece) => all + piece.text, "")).toBe(text);
      linksIn(text).forEach((href) => expect(href).toMatch(/^https?:\/\//i));
    }),
    seeded,
  );
});

test("an opening is a start of the text that splits no character", () => {
  fc.assert(
    fc.property(typed, (text) => {
      const opening = openingOf(text);
      expect(text.startsWith(opening)).toBe(true);
      expect(opening).not.toMatch(/[\ud800-\udbff]$/);
      expect(Array.from(opening).length).toBeLessThanOrEqual(260);
    }),
    seeded,
  );
});

test("a link that is cut short keeps its whole address", () => {
  expect(cutPieces(splitLinks("At example.com/cave today"), 13)).toEqual([
    { text: "At " },
    { text: "example.co", href: "https://example.com/cave" },
  ]);
});
