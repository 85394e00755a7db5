export { type FormField, numberField, textField } from "@/components/forms/fields";
export { type Form, type InputProps, useForm } from "@/components/forms/use-form";
