function partsOf(reason: string): string[] {
  return reason.split(';').flatMap((part) => part.trim() || []);
}

function isPhrase(part: string, phrase: string): boolean {
  return part.replace(/\.$/, '').toLowerCase() === phrase.toLowerCase();
}

export function givesReason(reason: string, phrase: string): boolean {
  return partsOf(reason).some((part) => isPhrase(part, phrase));
}

/** Adds a common reason to what is typed, or takes it out again. The typed words stay. */
export function toggleReason(reason: string, phrase: string): string {
  const others = partsOf(reason).filter((part) => !isPhrase(part, phrase));
  if (givesReason(reason, phrase)) return others.join('; ');
  return [others.join('; ').replace(/[.,]$/, ''), phrase].filter(Boolean).join('; ');
}
