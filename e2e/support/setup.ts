import { beforeAll } from "vitest";
import { createStage } from "@/e2e/support/browser";

beforeAll(createStage);
