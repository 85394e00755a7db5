import { type ComponentProps, type ReactNode, useState } from "react";
import { SearchList, SHORT_LIST } from "@/components/pickers/search-list";
import { useWording } from "@/components/wording";
import { Icon, ListRow, OpenerField, SelectField, Sheet } from "@/design-system";

/** A `SelectField` whose options, once they are many, are searched in a sheet. */
export function SearchSelect(props: ComponentProps<typeof SelectField<string>>): ReactNode {
  const { options, value, onChange, doneLabel: _, ...field } = props;
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  if (options.length <= SHORT_LIST) return <SelectField {...props} />;

  function pick(picked: string): void {
    setOpen(false);
    if (picked !== value) onChange(picked);
  }

  const text = options.find((option) => option.value === value)?.label;
  return (
    <>
      <OpenerField {...field} text={text} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title={field.label}
        closeLabel={t("common.close")}
        onClose={() => setOpen(false)}
      >
        <SearchList entries={options} nameOf={(option) => option.label}>
          {(found) =>
            found.map((option) => (
              <ListRow
                key={option.value}
                title={option.label}
                trailing={
                  <Icon
                    name={
                      option.value === value ? "radio-button-checked" : "radio-button-unchecked"
                    }
                  />
                }
                onPress={() => pick(option.value)}
              />
            ))
          }
        </SearchList>
      </Sheet>
    </>
  );
}
