// On Android the library asks for its native module as soon as it is imported.
export default function DateTimePicker() {
  return null;
}
