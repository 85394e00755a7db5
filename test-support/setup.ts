import fc from "fast-check";
import { setupServer } from "msw/node";
import { afterAll, afterEach, beforeAll, expect } from "vitest";
import { removeScratchDirectories } from "@/test-support/node-folder";

fc.configureGlobal({ seed: 20270111 });

// The app promises to make no request, so one fails the test even if the caller swallows the error.
const requests = [];
const network = setupServer();
network.events.on("request:start", ({ request }) => requests.push(request.url));

beforeAll(() => network.listen({ onUnhandledRequest: "error" }));
afterEach(() => expect(requests.splice(0)).toEqual([]));
afterAll(() => network.close());
afterAll(removeScratchDirectories);
