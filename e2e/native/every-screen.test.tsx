import path from "node:path";
import { screen } from "@testing-library/react-native";
import { Text, View } from "react-native";
import { driveNative, routesInFront } from "@/e2e/native/driver";
import { createStage } from "@/e2e/native/stage";
import { AREA_NAMES } from "@/e2e/tour/areas";
import { type Area, createGuide } from "@/e2e/tour/tour";
import { ErrorFence } from "@/screens/frame/error-fence";
import { installApp } from "@/test-support/app/install";
import { VIEWPORTS } from "@/test-support/app/viewports";
import { removeScratchDirectories, scratchDirectory } from "@/test-support/node-folder";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { createTestDevice } from "@/test-support/test-device";

const routes = new Set<string>();
const routesSeen = new Set<string>();

// The app's own clock redraws it, as on a phone, with no test to wrap that in `act`.
beforeAll(() => Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
afterAll(removeScratchDirectories);
afterEach(() => jest.restoreAllMocks());

describe.each(["phone", "tablet"])("%s:", (viewport) => {
  it.each(AREA_NAMES)("draws %s", async (name) => {
    const { setup, walk }: Area = require(`@/e2e/tour/areas/${name}`).area;
    const stage = createStage(VIEWPORTS[viewport]);
    // On disk, since a repair keeps the damaged file.
    const file = path.join(scratchDirectory(), "first.db");
    const install = installApp(setup, createTestDevice(connectNodeSqlite(file)));
    const app = Object.assign(install, driveNative(stage.layOut), {
      gun: (gun: string) => install.rig.gun(gun),
      pickLastShared() {
        install.disk.folder.toPick = install.disk.folder.shared.at(-1);
      },
      async reload() {
        await screen.unmountAsync();
        install.kill();
        await stage.show(await install.launch());
      },
    });
    async function look(stop: string) {
      await stage.look(stop);
      for (const front of routesInFront()) {
        routesSeen.add(front.name);
        for (const route of front.among) routes.add(route);
      }
    }
    try {
      await stage.show(await install.launch());
      await walk(createGuide(app, look));
    } finally {
      install.kill();
      expect(stage.faults).toEqual([]);
    }
  });
});

it("has stopped at every route", () => {
  expect(routes).toContain("Board");
  expect([...routes].filter((route) => !routesSeen.has(route))).toEqual([]);
});

function Broken(): never {
  throw new Error("No such tile");
}

it.each([
  [
    "exception",
    <ErrorFence key="" fallback={() => null}>
      <Broken />
    </ErrorFence>,
  ],
  ["raw text in View: 0", <View key="">{0}</View>],
  ["unknown style on Text: whiteSpace", <Text key="" style={{ whiteSpace: "nowrap" }} />],
  ["NaN in style of View", <View key="" style={[{ transform: [{ scale: 0 / 0 }] }]} />],
  ["NaN in text: NaN kg", <Text key="">{`${0 / 0} kg`}</Text>],
])("finds a planted fault: %s", async (fault, planted) => {
  const stage = createStage(VIEWPORTS.phone);
  await stage.show(<View>{planted}</View>);
  await stage.look("planted");
  expect(stage.faults).toEqual([expect.stringContaining(fault)]);
});
