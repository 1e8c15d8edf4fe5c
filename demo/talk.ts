import { api } from "@larder/contract";
import type { Cast } from "./founding";
import type { Market } from "./market";
import { postPicture } from "./pictures";
import { questions, stories, type Story, type Talk } from "./stories";

type Subject = { route: typeof api.addComment | typeof api.addQuestion; id: string };

const hoursBetweenLines = 0.2;

function planTalk(market: Market, { members }: Cast, { route, id }: Subject, talk: Talk, hoursAgo: number): void {
  const [[opener, text], ...replies] = talk.lines;
  market.at(hoursAgo, async () => {
    const first = await market.call(members.named(opener), route, {
      params: { id },
      body: { text, private: talk.private },
    });
    replies.forEach(([speaker, reply], step) =>
      market.at(hoursAgo - (step + 1) * hoursBetweenLines, () =>
        market.call(members.named(speaker), route, { params: { id }, body: { text: reply, parentId: first.id } }),
      ),
    );
    if (talk.privateReply) {
      const [speaker, reply] = talk.privateReply;
      market.at(hoursAgo - hoursBetweenLines, () =>
        market.call(members.named(speaker), api.replyPrivately, { params: { id: first.id }, body: { text: reply } }),
      );
    }
  });
}

async function publish(market: Market, cast: Cast, story: Story, turn: number): Promise<void> {
  const { text, hoursAgo, pictures = [], products = [], talks = [] } = story;
  const author = cast.members.named(story.supplier);
  const media = [];
  for (const [alt, ...icons] of pictures) {
    media.push({ ...(await market.upload(author, postPicture(icons, turn + media.length))), alt });
  }
  const productIds = products.map((name) => cast.products.named(name).id);
  const { id } = await market.call(author, api.createPost, { body: { text, media, productIds } });
  if (story.pinned) {
    await market.call(author, api.pinPost, { params: { id }, body: { pinned: true } });
  }
  Object.entries(story.reactions).forEach(([name, kind], step) =>
    market.at(hoursAgo - (step + 1) * hoursBetweenLines, () =>
      market.call(cast.members.named(name), api.setReaction, { params: { id }, body: { kind } }),
    ),
  );
  talks.forEach((talk, step) => planTalk(market, cast, { route: api.addComment, id }, talk, hoursAgo - (step + 1) / 2));
}

/** Plans the posts with their reactions and threads, and the questions about products. */
export function planConversations(market: Market, cast: Cast): void {
  stories.forEach((story, turn) => market.at(story.hoursAgo, () => publish(market, cast, story, turn)));
  for (const { product, hoursAgo, lines } of questions) {
    market.at(hoursAgo, async () =>
      planTalk(market, cast, { route: api.addQuestion, id: cast.products.named(product).id }, { lines }, hoursAgo),
    );
  }
}
