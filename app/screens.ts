// What opens over the tabs, by route. Each first runs when it is opened or warmed up.

export { BagTestScreen as BagTest } from "@/screens/bag-test/bag-test-screen";
export { GroupFormScreen as GroupForm } from "@/screens/groups/group-form-screen";
export { RunListScreen as RunList } from "@/screens/history/run-list-screen";
export { JobScreen as Job } from "@/screens/job-page/job-screen";
export { JobsScreen as Jobs } from "@/screens/job-page/jobs-screen";
export { LiveControlScreen as LiveControl } from "@/screens/live/live-control-screen";
export { QuoteScreen as Quote } from "@/screens/quote/quote-screen";
export { RecipeFormScreen as RecipeForm } from "@/screens/recipes/recipe-form-screen";
export { RecipesScreen as Recipes } from "@/screens/recipes/recipes-screen";
export { PowderFormScreen as PowderForm } from "@/screens/settings/powder-form-screen";
export { PowdersScreen as Powders } from "@/screens/settings/powders-screen";
export { PricesScreen as Prices } from "@/screens/settings/prices-screen";
export { CorrectPricesScreen as CorrectPrices } from "@/screens/summary/correct-prices-screen";
export { RunScreen as Run } from "@/screens/summary/run-screen";
export { TimelineScreen as Timeline } from "@/screens/timeline/timeline-screen";
export { UnassignedScreen as Unassigned } from "@/screens/unassigned/unassigned-screen";
export { WeighInScreen as WeighIn } from "@/screens/weigh-in/weigh-in-screen";
export { WeighingScreen as Weighing } from "@/screens/weighing/weighing-screen";
