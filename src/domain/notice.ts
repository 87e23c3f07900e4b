/** A message that accompanies a result, on screen and in its export. */
export interface Notice {
  tone: 'info' | 'warning';
  title: string;
  detail?: string;
}

export function formatNotice({ title, detail }: Notice): string {
  return detail ? `${title}: ${detail}` : title;
}
