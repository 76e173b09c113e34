/** An HTML element that holds `text` as text, whatever it says. */
export function element(tag: string, text: string): string {
  return `<${tag}>${text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</${tag}>`;
}
