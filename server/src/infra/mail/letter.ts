import { html } from 'hono/html';
import { COLORS } from '../pdf/style';

export interface Link {
  label: string;
  url: string;
}

/** An email's content. All of it is plain text, and is escaped in the HTML part. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  items?: (Link & { detail: string })[];
  action?: Link;
  footer?: string;
  /** For bulk mail: an address that unsubscribes on a POST, with no sign-in (RFC 8058). */
  unsubscribeUrl?: string;
  /** For bulk mail: the page that a reader opens to unsubscribe. */
  unsubscribePageUrl?: string;
}

export function letterAsText({ paragraphs, items = [], action, footer, unsubscribePageUrl }: Letter): string {
  return [
    ...paragraphs,
    ...items.map(({ label, detail, url }) => `${label}\n${detail}\n${url}`),
    action && `${action.label}: ${action.url}`,
    footer,
    unsubscribePageUrl && `Unsubscribe: ${unsubscribePageUrl}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export async function letterAsHtml({
  paragraphs,
  items = [],
  action,
  footer,
  unsubscribePageUrl,
}: Letter): Promise<string> {
  const page = await html`<!doctype html>
    <html lang="en">
      <body
        style="margin:0;padding:24px;background:${COLORS.paper};color:${COLORS.ink};font:16px/1.5 Helvetica,Arial,sans-serif"
      >
        <div style="max-width:560px;margin:auto">
          <p style="font:600 22px Georgia,serif;padding-bottom:8px;border-bottom:1px solid ${COLORS.ink}">Flipwright</p>
          ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
          ${items.map(
            ({ label, detail, url }) =>
              html`<p style="padding-bottom:12px;border-bottom:1px solid ${COLORS.rule}">
                <a href="${url}" style="color:${COLORS.accent};font-weight:600">${label}</a><br />${detail}
              </p>`,
          )}
          ${action && html`<p><a href="${action.url}" style="display:inline-block;padding:12px 20px;border-radius:4px;background:${COLORS.accent};color:${COLORS.onAccent};text-decoration:none">${action.label}</a></p>`}
          <p style="font-size:13px;color:${COLORS.inkMuted}">
            ${footer}
            ${unsubscribePageUrl && html`<a href="${unsubscribePageUrl}" style="color:${COLORS.inkMuted}">Unsubscribe</a>`}
          </p>
        </div>
      </body>
    </html>`;
  return page.toString();
}
