import { api } from "@larder/contract";
import { amendCached } from "./amend-cache";
import { cachedAnswers, keyOf, queryClient } from "./query-client";

afterEach(() => queryClient.clear());

test("a live change outlasts an older answer that was already on its way", async () => {
  let answer;
  const fetching = queryClient.fetchQuery({
    queryKey: keyOf(api.getPost, { params: { id: "a" } }, "one"),
    queryFn: () => new Promise((resolve) => (answer = resolve)),
  });
  amendCached(api.getPost, (post) => ({ ...post, text: "first" }));
  amendCached(api.getPost, (post) => ({ ...post, text: "second" }));
  answer({ id: "a", text: "old" });
  await fetching;
  expect(cachedAnswers(api.getPost)).toEqual([{ id: "a", text: "second" }]);
});
