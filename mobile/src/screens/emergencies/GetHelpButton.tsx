export function GetHelpButton() {
  return null
}
