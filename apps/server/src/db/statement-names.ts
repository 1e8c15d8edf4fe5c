const names = new Map<string, string>();
const mostNames = 600;
const mostValues = 60;

/**
 * A name under which the database keeps a statement parsed and planned. Statements whose text grows with
 * their input get none, since each connection would hold them for good.
 */
export function statementName(text: string, values: readonly unknown[]): string | undefined {
  if (values.length === 0 || values.length > mostValues) {
    return undefined;
  }
  if (!names.has(text) && names.size < mostNames) {
    names.set(text, `s${names.size}`);
  }
  return names.get(text);
}
