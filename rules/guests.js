/** A guest is purged this long after last joining a session. */
export const GUEST_RETENTION_DAYS = 30;
export const MAX_GUEST_NAME_LENGTH = 20;

const foldName = (name) => name.normalize('NFKC').toLowerCase();

/** Returns `name`, or "name 2", "name 3" and so on if `takenNames` has it in any letter case. */
export function chooseUniqueName(name, takenNames) {
  const foldedNames = new Set(takenNames.map(foldName));
  const baseName = name.replace(/ \d$/, '');
  let candidate = name;
  for (let suffix = 2; foldedNames.has(foldName(candidate)); suffix += 1) {
    candidate = `${baseName} ${suffix}`;
  }
  return candidate;
}
