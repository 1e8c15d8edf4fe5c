import { api, withCounts } from "@larder/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { feedScene, follow, noticesOf, on, publish, say, stock, watch } from "./feed-scene";
import { startTestServer } from "./test-server";

const server = await startTestServer();
const texts = (comments) => comments.map((comment) => comment.text);

describe("on a post", () => {
  test("of 2 public, 1 private and 1 deleted comment, a rival counts 2 and learns nothing more", async () => {
    const { dairy, chef, rival, post } = await feedScene(server);
    await follow(rival, dairy);
    const members = [rival, chef, await server.colleague(chef, "viewer"), dairy];
    const lines = await Promise.all(members.map((member) => watch(member, post)));
    await say(rival, post, "Lovely");
    await say(chef, post, "Agreed");
    await chef.call(api.deleteComment, on(await say(chef, post, "Typo")));
    await lines[0].caughtUp();
    const rivalsView = async () => [
      await rival.call(api.getPost, on(post)),
      await rival.call(api.listComments, on(post)),
      await rival.call(api.getFeed),
      await noticesOf(rival),
      [...lines[0].events],
    ];
    const before = await rivalsView();

    const secret = await say(chef, post, "Price for 40 kg?", { private: true });
    await chef.call(api.editComment, { ...on(secret), body: { text: "Price for 50 kg?" } });
    await dairy.call(api.deleteComment, on(await say(dairy, post, "€19", { parentId: secret.id })));
    await Promise.all(lines.map((line) => line.caughtUp()));

    expect(await rivalsView()).toEqual(before);
    for (const [index, member] of members.entries()) {
      const live = lines[index]
        .heard("post:counts")
        .reduce((shown, counts) => withCounts(shown, counts, member.companyId), post);
      const count = member === rival ? 2 : 3;
      expect([(await member.call(api.getPost, on(post))).commentCount, live.commentCount]).toEqual([count, count]);
    }
    expect(texts(lines[2].heard("comment:new"))).toContain("€19");
    for (const route of [api.getThread, api.listReplies, api.editComment, api.deleteComment]) {
      expect((await rival.attempt(route, { ...on(secret), body: route.body && { text: "x" } })).status).toBe(404);
    }
    expect(
      (await rival.attempt(api.addComment, { ...on(post), body: { text: "x", parentId: secret.id, private: false } }))
        .status,
    ).toBe(404);
  });

  test("replies inherit their thread's kind, and asking for the other gets 422", async () => {
    const { dairy, chef, post } = await feedScene(server);
    const [open, secret] = [await say(chef, post, "Open"), await say(chef, post, "Secret", { private: true })];
    expect(await say(dairy, post, "Reply", { parentId: secret.id })).toMatchObject({
      private: true,
      customer: { id: chef.companyId },
    });
    for (const body of [
      { parentId: open.id, private: true },
      { parentId: secret.id, private: false },
      { private: true },
    ]) {
      expect(await dairy.attempt(api.addComment, { ...on(post), body: { text: "x", ...body } })).toMatchObject({
        status: 422,
        body: { fields: { private: expect.any(String) } },
      });
    }
  });

  test("replying privately opens a thread with that customer alone, and settles the public one", async () => {
    const { dairy, chef, rival, post } = await feedScene(server);
    const question = await say(chef, post, "How much for 40 kg?");
    const offer = await dairy.call(api.replyPrivately, { ...on(question), body: { text: "€19 for you" } });

    expect(offer).toMatchObject({
      parentId: null,
      postId: post.id,
      customer: { id: chef.companyId },
      replyTo: { id: chef.userId },
    });
    expect(await noticesOf(chef)).toMatchObject([{ title: "Alpine Dairy replied privately", commentId: offer.id }]);
    expect(texts(await chef.all(api.listComments, on(post)))).toEqual(["€19 for you", "How much for 40 kg?"]);
    expect(texts(await rival.all(api.listComments, on(post)))).toEqual(["How much for 40 kg?"]);
    expect(await dairy.all(api.listNeedsReply)).toEqual([]);
    for (const target of [offer, await say(dairy, post, "Our own")]) {
      expect((await dairy.attempt(api.replyPrivately, { ...on(target), body: { text: "x" } })).status).toBe(422);
    }
  });

  test("someone who moved to a rival hears no more of their old company's thread", async () => {
    const { dairy, chef, rival, post } = await feedScene(server);
    const buyer = await server.colleague(chef, "buyer");
    const secret = await say(buyer, post, "Price?", { private: true });
    await chef.call(api.endMembership, { params: { id: buyer.membershipId } });
    const moved = await server.colleague(rival, "buyer", buyer.email);
    const line = await watch(moved, post);
    await say(dairy, post, "€19", { parentId: secret.id });
    await line.caughtUp();
    expect([line.events, await noticesOf(moved), await moved.all(api.listComments, on(post))]).toEqual([[], [], []]);
    expect(await noticesOf(chef)).toMatchObject([{ body: "€19" }]);
  });

  test("after any run of comments, replies and deletions, each company's count, list and Needs reply agree", async () => {
    const { dairy, chef, rival } = await feedScene(server);
    const members = [dairy, chef, rival];
    const step = fc.record({
      by: fc.nat(2),
      act: fc.constantFrom("public", "private", "reply", "reply", "delete"),
      target: fc.nat(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
        const post = await publish(dairy);
        let model = [];
        const seenBy = (member) => model.filter(({ customer }) => !customer || customer === member || member === dairy);
        for (const { by, act, target } of steps) {
          const author = members[by];
          const other = seenBy(author)[target % seenBy(author).length];
          if (act === "delete" && other) {
            await other.author.call(api.deleteComment, on(other));
            model = model.filter((each) => each !== other);
          } else if (act === "reply" && other) {
            model.push({ ...other, author, id: (await say(author, post, "x", { parentId: other.id })).id });
          } else {
            const customer = act === "private" && author !== dairy ? author : undefined;
            const { id } = await say(author, post, "x", { private: Boolean(customer) });
            model.push({ id, threadId: id, author, customer });
          }
        }
        for (const member of members) {
          const threads = await member.all(api.listComments, { ...on(post), query: { limit: 2 } });
          const replies = await Promise.all(threads.map((thread) => member.all(api.listReplies, on(thread))));
          const shown = [...threads, ...replies.flat()].filter((each) => !each.deleted);
          expect(shown.map(({ id }) => id).sort()).toEqual(
            seenBy(member)
              .map(({ id }) => id)
              .sort(),
          );
          expect((await member.call(api.getPost, on(post))).commentCount).toBe(shown.length);
        }
        const lastWords = [...new Map(model.map((each) => [each.threadId, each])).values()];
        expect(
          (await dairy.all(api.listNeedsReply))
            .filter(({ postId }) => postId === post.id)
            .map(({ id }) => id)
            .sort(),
        ).toEqual(
          lastWords
            .filter(({ author }) => author !== dairy)
            .map(({ threadId }) => threadId)
            .sort(),
        );
      }),
      { seed: 4, numRuns: 8 },
    );
  });
});

describe("on a product", () => {
  test("a question is private, found there again, and answered even once the product is unlisted", async () => {
    const { dairy, chef, rival } = await feedScene(server);
    const product = await stock(dairy);
    const ask = (member, body) => member.attempt(api.addQuestion, { ...on(product), body });
    const line = await chef.listen();
    const { body: question } = await ask(chef, { text: "Can you cut it?" });
    expect(await noticesOf(dairy)).toMatchObject([
      { title: "Trattoria Sole asked about Comté 18 months", targetType: "thread", targetId: question.id },
    ]);
    expect((await ask(chef, { text: "x", private: false })).status).toBe(422);

    await dairy.call(api.updateProduct, { ...on(product), body: { active: false } });
    const { body: answer } = await ask(dairy, { text: "In quarters.", parentId: question.id });
    expect(await chef.all(api.listQuestions, on(product))).toMatchObject([
      { private: true, productId: product.id, postId: null, replies: [answer] },
    ]);
    expect(await noticesOf(chef)).toMatchObject([
      { targetType: "thread", targetId: question.id, commentId: answer.id },
    ]);
    expect((await chef.call(api.getThread, on(answer))).subject).toMatchObject({
      title: product.name,
      supplier: { name: "Alpine Dairy" },
    });
    await expect.poll(() => line.heard("comment:new")).toEqual([question, answer]);
    expect([await rival.all(api.listQuestions, on(product)), (await ask(rival, { text: "x" })).status]).toEqual([
      [],
      404,
    ]);
  });
});
