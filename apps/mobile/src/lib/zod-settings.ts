import { z } from "zod";

// Before any schema is made: zod would otherwise try `eval`, which the web app's content policy forbids.
z.config({ jitless: true });
