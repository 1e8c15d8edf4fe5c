import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import nodemailer from "nodemailer";
import { newId } from "./ids";
import type { Settings } from "./settings";

/** Plain text only, so that nothing a user wrote can become markup. */
export type Mail = { recipient: string; subject: string; body: string };
export type Mailer = (mail: Mail) => Promise<void>;

export function createMailer(settings: Settings): Mailer {
  const from = { name: "Larder", address: `larder@${new URL(settings.PUBLIC_URL).hostname}` };
  function message({
    recipient,
    subject,
    body,
  }: Mail): Parameters<ReturnType<typeof nodemailer.createTransport>["sendMail"]>[0] {
    return { from, to: { name: "", address: recipient }, subject, text: body };
  }

  if (settings.SMTP_URL) {
    const smtp = nodemailer.createTransport(settings.SMTP_URL);
    return async (mail) => void (await smtp.sendMail(message(mail)));
  }

  const composer = nodemailer.createTransport({ streamTransport: true, buffer: true });
  const folder = path.join(settings.DATA_DIR, "mail");
  return async (mail) => {
    const file = path.join(folder, newId());
    await mkdir(folder, { recursive: true });
    await writeFile(`${file}.part`, (await composer.sendMail(message(mail))).message);
    await rename(`${file}.part`, `${file}.eml`);
    console.log(`\nMail to ${mail.recipient}: ${mail.subject}\n${mail.body}\n`);
  };
}
