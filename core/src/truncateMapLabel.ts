const MAX_LABEL_LENGTH = 24;

export function truncateMapLabel(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_LABEL_LENGTH) return text;
  return `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`;
}
