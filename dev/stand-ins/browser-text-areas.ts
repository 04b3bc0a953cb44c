/** On a phone, a multiline TextInput grows with its text. A `textarea` needs this rule to do so. */
export function enableTextAreaAutoSize(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
