import type { CompanyBrief, Person, Post } from "@larder/contract";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

// As subqueries these are always a look-up by key, whatever plan a prepared statement settles on.

export function personOf(userId: SQLWrapper): SQL<Person> {
  return sql`(select json_build_object('id', named.id, 'displayName', named.display_name, 'avatarUrl', named.avatar_url)
    from users named where named.id = ${userId})`;
}

export function companyOf(companyId: SQLWrapper): SQL<CompanyBrief> {
  return sql`(select json_build_object('id', named.id, 'name', named.name, 'logoUrl', named.logo_url)
    from companies named where named.id = ${companyId})`;
}

const excerptCharacters = 140;

/** The start of a text, on one line. */
export function excerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, " "));
  return characters.length > excerptCharacters
    ? `${characters
        .slice(0, excerptCharacters - 1)
        .join("")
        .trimEnd()}…`
    : characters.join("");
}

export function postExcerpt({ text, media }: Pick<Post, "text" | "media">): string {
  const [first] = media;
  return excerpt(text) || (first?.kind === "video" ? "A video" : media.length > 1 ? "Pictures" : "A picture");
}
