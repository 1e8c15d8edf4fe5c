import { api } from "@larder/contract";
import { expect, test } from "vitest";
import { feedScene, on, say, stock } from "./feed-scene";
import { startTestServer } from "./test-server";

const server = await startTestServer();
const waiting = async (supplier) =>
  (await supplier.all(api.listNeedsReply, { query: { limit: 1 } })).map((thread) => thread.text);

test("the team shares one list, longest waiting first, that a reply clears and a customer reopens", async () => {
  const { dairy, chef, rival, post } = await feedScene(server);
  const staff = await server.colleague(dairy, "staff");
  const line = await dairy.listen();
  const first = await say(chef, post, "First");
  await rival.call(api.addQuestion, { ...on(await stock(dairy)), body: { text: "Second" } });
  await say(chef, post, "Anyone?", { parentId: first.id });
  expect(await staff.call(api.listNeedsReply)).toMatchObject({
    count: 2,
    items: [
      { text: "First", waitingSince: first.createdAt, replies: [{ text: "Anyone?" }], subject: { title: post.text } },
      { text: "Second", subject: { title: "Comté 18 months" } },
    ],
  });
  expect((await chef.all(api.listComments, on(post)))[0].waitingSince).toBeNull();

  await say(staff, post, "Here", { parentId: first.id });
  expect(await waiting(dairy)).toEqual(["Second"]);
  await say(chef, post, "One more thing", { parentId: first.id });
  expect(await waiting(dairy)).toEqual(["Second", "First"]);
  await expect.poll(() => line.heard("needs-reply:changed")).toEqual(Array(5).fill({ companyId: dairy.companyId }));
  expect((await chef.attempt(api.listNeedsReply)).status).toBe(403);
});

test("marking done never swallows a comment that staff have not seen", async () => {
  const { dairy, chef, post } = await feedScene(server);
  const thanks = await say(chef, post, "Thanks");
  const unseen = await say(chef, post, "And the invoice?", { parentId: thanks.id });
  await dairy.call(api.markThreadDone, on(thanks));
  expect(await dairy.all(api.listNeedsReply)).toMatchObject([{ waitingSince: unseen.createdAt }]);

  await dairy.call(api.markThreadDone, on(unseen));
  await dairy.call(api.markThreadDone, on(thanks));
  expect(await waiting(dairy)).toEqual([]);
  const again = await say(chef, post, "Hello again", { parentId: thanks.id });
  expect(await waiting(dairy)).toEqual(["Thanks"]);
  await chef.call(api.deleteComment, on(again));
  expect(await waiting(dairy)).toEqual([]);
});
