import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

/** Serves a web build to this machine alone. Port 0 takes any free one. */
export async function serveBuild(directory, port) {
  const server = createServer(sirv(directory, { dev: true })).listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
