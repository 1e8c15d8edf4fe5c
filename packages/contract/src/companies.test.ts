import { expect, test } from "vitest";
import { companyProfile } from "./companies";

const { phone, vatNumber, name } = companyProfile.shape;

test.each([
  ["+39 02 1234 5678", "+390212345678"],
  ["0039 02/1234.5678", "+390212345678"],
  ["+44 (0)20 7946 0958", "+442079460958"],
  ["02 1234 5678", undefined],
  ["+39 1", undefined],
  ["call +39 02 1234 5678", undefined],
])("the phone %s is %s", (typed, stored) => {
  expect(phone.safeParse(typed).data).toBe(stored);
});

test.each([
  ["it 012.345.678.90", "IT01234567890"],
  ["CHE-123.456.789", "CHE123456789"],
  ["1234567", undefined],
  ["1234567890123456", undefined],
  ["IT0123456789!", undefined],
])("the VAT number %s is %s", (typed, stored) => {
  expect(vatNumber.safeParse(typed).data).toBe(stored);
});

test("an emoji counts as one character", () => {
  expect([120, 121].map((count) => name.safeParse("🧀".repeat(count)).success)).toEqual([true, false]);
});
