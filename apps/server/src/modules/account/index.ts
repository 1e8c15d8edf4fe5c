import type { Module } from "../../platform/endpoint";
import { profileEndpoints } from "./profile";

export const accountModule: Module = { endpoints: profileEndpoints };
