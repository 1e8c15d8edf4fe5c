import { api } from "@larder/contract";
import { market, named, rows, say, send, socketSwitch, stock } from "./support/feed-steps";
import { button, expect, expectAccessible, field, openTab, shoot, test, text } from "./support/fixtures";

test("a private thread shows to its customer and the supplier, and nothing of it to a rival", async ({
  cast,
  open,
}) => {
  const { dairy, chef, post } = await market(cast);
  const rival = await named(await cast.customer("Osteria Luna"), "Ida Conti");
  await say(rival, post, "Lovely rind");
  await chef.call(api.deleteComment, { params: { id: (await say(chef, post, "Never mind")).id } });
  const [asker, owner, onlooker] = await Promise.all([chef, dairy, rival].map((who) => open(who, `/posts/${post.id}`)));
  const line = await socketSwitch(onlooker);
  await expect(text(onlooker, "1 comment")).toBeVisible();

  await asker.getByRole("checkbox", { name: "Only the supplier" }).click();
  await expect(text(asker, "Private with Alpine Dairy")).toBeVisible();
  await send(asker, "Your price for 20 kg?");
  await expect(rows(owner, "comment", "20 kg")).toBeVisible();
  await expect(text(owner, "Private with Trattoria Sole")).toBeVisible();
  await send(owner, "More wheels on Friday");

  await expect(rows(onlooker, "comment", "Friday")).toBeVisible();
  await expect(text(onlooker, "2 comments")).toBeVisible();
  await expect(text(asker, "3 comments")).toBeVisible();
  await expect(text(owner, "3 comments")).toBeVisible();
  await expect(rows(onlooker, "comment")).toHaveCount(2);
  expect(line.heard.join()).not.toContain("20 kg");
  await expectAccessible(asker);
  await shoot(asker, "private-customer");

  await button(owner, "Reply privately to Ida Conti").click();
  await expect(text(owner, "Private with Osteria Luna")).toBeVisible();
  await shoot(owner, "private-supplier");
  await send(owner, "For you, 19 a kilo");
  await expect(rows(onlooker, "comment", "19 a kilo")).toBeVisible();
  await button(rows(onlooker, "comment", "19 a kilo"), "Reply to Marta Keller").click();
  await expect(text(onlooker, "Private with Alpine Dairy")).toHaveCount(2);
  await send(onlooker, "Agreed");
  await expect(rows(owner, "reply", "Agreed")).toBeVisible();
  await expect(onlooker.getByRole("checkbox", { name: "Only the supplier" })).toBeChecked();

  await asker.reload();
  await expect(rows(asker, "comment")).toHaveCount(3);
  await expect(text(asker, /19 a kilo|Agreed/)).toHaveCount(0);
});

test("Ask the supplier opens a private thread that the customer finds on the product again", async ({ cast, open }) => {
  const { dairy, chef } = await market(cast);
  const product = await stock(dairy);
  const owner = await open(dairy, "/notifications");
  const page = await open(chef, `/products/${product.id}`);
  await button(page, "Ask the supplier").click();
  await expect(text(page, "No questions yet")).toBeVisible();
  await expectAccessible(page);
  await shoot(page, "questions-empty");
  await send(page, "Can you cut it in wedges?");

  await button(owner, /Unread: Trattoria Sole asked about Comté/).click();
  await expect(rows(owner, "comment", "wedges")).toBeVisible();
  await expect(button(owner, "Mark done")).toBeVisible();
  await expectAccessible(owner);
  await shoot(owner, "thread");
  await send(owner, "Yes, from 200 g.");
  await expect(rows(page, "reply", "200 g")).toBeVisible();
  await expect(button(owner, "Mark done")).toBeHidden();
  await shoot(page, "questions");

  await page.goto(`/products/${product.id}`);
  await button(page, "Ask the supplier").scrollIntoViewIfNeeded();
  await shoot(page, "product-questions");
  await button(page, /Can you cut it in wedges.*Marta Keller: Yes, from 200 g/).click();
  await send(page, "Twelve wedges, please.");
  await expect(rows(owner, "reply", "Twelve wedges")).toBeVisible();
  await expect(button(owner, "Mark done")).toBeVisible();

  const rival = await open(await cast.customer("Osteria Luna"), new URL(page.url()).pathname);
  await expect(text(rival, "This thread is gone")).toBeVisible();
});

test("Needs reply is shared by the team, oldest first, and a customer's reply reopens a thread", async ({
  cast,
  open,
}) => {
  const { dairy, chef, post } = await market(cast);
  const rival = await named(await cast.customer("Osteria Luna"), "Ida Conti");
  const product = await stock(dairy);
  const owner = await open(dairy, "/feed");
  await expect(button(owner, /^Needs reply.*Nobody is waiting/)).toBeVisible();
  const first = await say(chef, post, "Do you deliver to Como?");
  await rival.call(api.addQuestion, { params: { id: product.id }, body: { text: "Price for a whole wheel?" } });
  await expect(button(owner, /^Needs reply.*2 threads are waiting/)).toBeVisible();
  await expectAccessible(owner);
  await shoot(owner, "feed-supplier");

  const staff = await open(await cast.colleague(dairy, "staff"), "/feed");
  await button(staff, /^Needs reply/).click();
  await expect(rows(staff, "waiting-thread")).toHaveText([/Como/, /whole wheel/]);
  await button(staff, "Reply to Paolo Riva").click();
  await expect(field(staff, "Write a reply")).toBeFocused();
  await expectAccessible(staff);
  await shoot(staff, "needs-reply", [390, 320, 1280]);
  await send(staff, "On Tuesdays.");
  await expect(rows(staff, "waiting-thread")).toHaveText([/whole wheel/]);
  await button(owner, /^Needs reply.*1 thread is waiting/).click();
  await button(owner, "Mark done: Ida Conti").click();
  await expect(text(staff, "Every question is answered")).toBeVisible();
  await shoot(staff, "needs-reply-empty");

  await say(chef, post, "And at what price?", { parentId: first.id });
  await expect(rows(owner, "waiting-thread")).toHaveText([/at what price/]);
  await button(staff, "Reply to Paolo Riva").click();
  await staff.getByRole("checkbox", { name: "Privately" }).click();
  await send(staff, "Free over 150.");
  await openTab(owner, "Feed");
  await expect(button(owner, /^Needs reply.*Nobody is waiting/)).toBeVisible();
  const seenBy = async (who) => JSON.stringify(await who.all(api.listComments, { params: { id: post.id } }));
  expect(await seenBy(chef)).toContain("Free over 150.");
  expect(await seenBy(rival)).not.toContain("Free over 150.");
});
