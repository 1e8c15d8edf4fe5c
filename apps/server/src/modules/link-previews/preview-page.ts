import { sharedScreens, sharePath, sizedUrl, type CompanyBrief } from "@larder/contract";
import escapeHtml from "escape-html";

export type Target = { kind: keyof typeof sharedScreens; id: string };

export const stylesheetPath = "/share/preview.css";

// The app's colours and shapes.
export const stylesheet = `
body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: #f8fafc; color: #0f172a;
  font: 500 15px/1.4 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif; }
main { box-sizing: border-box; width: min(100% - 32px, 400px); margin: 16px 0; padding: 32px 20px 20px; background: #fff;
  border: 1px solid #e2e8f0; border-radius: 26px; box-shadow: 0 12px 32px rgb(15 23 42 / 6%); text-align: center; }
img { width: 88px; height: 88px; border-radius: 22px; object-fit: cover; }
h1 { margin: 12px 0 4px; font-size: 22px; font-weight: 800; letter-spacing: -0.3px; overflow-wrap: anywhere; }
p { margin: 0 0 24px; color: #475569; }
a { display: block; margin-top: 8px; padding: 15px; border-radius: 14px; background: #f1f5f9; color: inherit;
  font-weight: 700; text-decoration: none; }
a:first-of-type { background: #1d4ed8; color: #fff; }
a:active { opacity: 0.8; }
`;

/** Joins markup with values, each of which stays text unless it is markup made here. */
function html(parts: TemplateStringsArray, ...values: (string | { markup: string })[]): { markup: string } {
  return {
    markup: String.raw(parts, ...values.map((each) => (typeof each === "string" ? escapeHtml(each) : each.markup))),
  };
}

type Markup = ReturnType<typeof html>;

function page(title: string, head: Markup | string, main: Markup): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Larder</title>
        <link rel="stylesheet" href="${stylesheetPath}" />
        ${head}
      </head>
      <body>
        <main>${main}</main>
      </body>
    </html>`.markup;
}

/** All that someone who is not signed in learns of a link. */
export function previewPage(publicUrl: string, { kind, id }: Target, { name, logoUrl }: CompanyBrief): string {
  const screen = `${sharedScreens[kind]}/${id}`;
  const description = kind === "post" ? "A post on Larder" : "A supplier on Larder";
  return page(
    name,
    html`<meta property="og:site_name" content="Larder" />
      <meta property="og:title" content="${name}" />
      <meta property="og:description" content="${description}" />
      <meta property="og:url" content="${publicUrl + sharePath(kind, id)}" />
      ${logoUrl ? html`<meta property="og:image" content="${publicUrl + logoUrl}" />` : ""}`,
    html`${logoUrl ? html`<img src="${sizedUrl(logoUrl, "small")}" alt="" />` : ""}
      <h1>${name}</h1>
      <p>${description}</p>
      <a href="${screen}">Open in the browser</a>
      <a href="larder:/${screen}">Open in the app</a>`,
  );
}

export function deadEndPage(reason: string): string {
  return page(
    reason,
    "",
    html`<h1>${reason}</h1>
      <p>Ask the sender for a newer link.</p>
      <a href="/">Go to Larder</a>`,
  );
}
