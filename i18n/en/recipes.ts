export const recipes = {
  title: "Recipes",
  add: "New recipe",
  edit: "Edit recipe",
  empty: {
    title: "No recipes yet",
    body: "A recipe sets a gun’s voltage, current, powder and air in one tap.",
  },
  row: { flows: "powder {{powder}} · air {{air}}" },
  name: "Name",
  changesNoGun: "Saving changes no gun. Apply the recipe from Live Control or a group.",
  saved: "{{name}} saved",
  remove: {
    action: "Delete recipe",
    title: "Delete {{name}}?",
    body: "Guns keep their setpoints, and recorded runs keep its name.",
    done: "{{name}} deleted",
  },
} as const;
