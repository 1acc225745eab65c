export function TemplatePickerScreen(): null {
  return null;
}
