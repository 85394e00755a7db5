import { beforeAll } from "vitest";
import { openStage } from "@/e2e/support/browser";

beforeAll(openStage);
