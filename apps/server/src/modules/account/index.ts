import type { Module } from "../../platform/endpoint";
import { eraseUser, queueErasures } from "./erasure";
import { profileEndpoints } from "./profile";

export const accountModule: Module = { endpoints: profileEndpoints, jobs: [eraseUser], chores: [queueErasures] };
