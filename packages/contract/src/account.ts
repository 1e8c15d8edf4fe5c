import { z } from "zod";
import { done, mediaUrl, requiredText } from "./fields";
import { user } from "./people";
import { defineRoutes } from "./route";
import { ownMembership } from "./team";

/** The user's fields stand both at the top and under `user`, where sign-in puts them. */
export const me = user.extend({ user, memberships: z.array(ownMembership) });
export type Me = z.output<typeof me>;

export const accountProfile = z.object({
  displayName: requiredText(80, "Enter your name."),
  avatarUrl: mediaUrl.nullable(),
});

export const accountRoutes = defineRoutes({
  health: {
    method: "GET",
    path: "/health",
    summary: "200 once the server is ready and reaches its database",
    access: "public",
    response: done,
  },
  getMe: { method: "GET", path: "/me", summary: "The caller and their memberships", access: "user", response: me },
  updateMe: {
    method: "PATCH",
    path: "/me",
    summary: "Change the caller's name or avatar",
    access: "user",
    body: accountProfile.partial(),
    response: user,
  },
  requestDeletion: {
    method: "POST",
    path: "/me/deletion",
    summary: "Ask for the account to be erased after the grace period",
    access: "user",
    response: user,
  },
  withdrawDeletion: {
    method: "DELETE",
    path: "/me/deletion",
    summary: "Withdraw the deletion request",
    access: "user",
    response: user,
  },
});
