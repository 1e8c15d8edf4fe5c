import { z } from "zod";
import { instant } from "./fields";

export const formerUserName = "Former user";

/** A user as other people see them. */
export const person = z.object({ id: z.string(), displayName: z.string(), avatarUrl: z.string().nullable() });
export type Person = z.output<typeof person>;

export const user = person.extend({
  email: z.string(),
  pushTokens: z.array(z.string()),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type User = z.output<typeof user>;
