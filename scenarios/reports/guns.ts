import type { ReportPart } from "@/scenarios/reports/part";

export const commandsAndSetpoints: ReportPart = ({ shop, serials, commands }) => ({
  commands,
  setpoints: Object.fromEntries(
    [...serials].map(([name, serial]) => {
      const { kV, mA } = shop.booth.gun(serial).setpoints();
      return [name, { kV, mA }];
    }),
  ),
});
