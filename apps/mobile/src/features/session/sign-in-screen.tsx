import { api, limits, signInCode, type SignedIn } from "@larder/contract";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/divider";
import { FormField } from "@/components/ui/form-field";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { WriteError } from "@/components/ui/write-error";
import { useSchemaForm } from "@/src/lib/form";
import { useApiMutation } from "@/src/lib/use-api";
import { signInWithPasskey } from "./passkey";
import { beginSession, useSession } from "./session-store";
import { WelcomeCard } from "./welcome-card";

export type SignInMethod = "code" | "passkey";
type OnSignedIn = (signedIn: SignedIn, method: SignInMethod) => unknown;

type Props = { email?: string; lead?: string; onSignedIn?: OnSignedIn };

const pitch = "Order from your suppliers, find new products and talk to the people who make them.";

export function SignInScreen({ email = "", lead = pitch, onSignedIn = beginSession }: Props): ReactElement {
  const [step, setStep] = useState({ email, sent: false });
  return step.sent ? (
    <CodeStep email={step.email} onSignedIn={onSignedIn} onBack={() => setStep({ ...step, sent: false })} />
  ) : (
    <EmailStep
      email={step.email}
      lead={lead}
      onSignedIn={onSignedIn}
      onSent={(to) => setStep({ email: to, sent: true })}
    />
  );
}

type EmailProps = Required<Props> & { onSent: (email: string) => void };

function EmailStep({ email, lead, onSignedIn, onSent }: EmailProps): ReactElement {
  const expired = useSession((session) => session.expired);
  const form = useSchemaForm(api.startSignIn.body, { email });
  const start = useApiMutation(api.startSignIn, { form, onSuccess: (_, { body }) => onSent(body.email) });
  const handleSubmit = form.handleSubmit((body) => start.mutate({ body }));
  const passkey = useMutation({
    mutationFn: () => signInWithPasskey(form.getValues("email").trim()),
    onSuccess: (signedIn) => signedIn && onSignedIn(signedIn, "passkey"),
  });

  return (
    <WelcomeCard title="Sign in" lead={lead} footnote="New here? The same code creates your account.">
      {expired ? (
        <Notice tone="amber" message="Your session has ended. Sign in again: your cart and drafts are kept." />
      ) : null}
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        required
        placeholder="chef@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void handleSubmit()}
      />
      <WriteError error={start.formError} onRetry={handleSubmit} />
      <Button label={start.isPending ? "Sending…" : "Send code"} busy={start.isPending} onPress={handleSubmit} />
      <View style={styles.or}>
        <Divider style={styles.rule} />
        <Text variant="small" tone="faint">
          or
        </Text>
        <Divider style={styles.rule} />
      </View>
      <Button
        label="Sign in with a passkey"
        icon="key"
        variant="wash"
        busy={passkey.isPending}
        onPress={passkey.mutate}
      />
      <WriteError error={passkey.error} onRetry={passkey.mutate} />
      {passkey.data === null ? (
        <Notice message="No passkey was used. Sign in with a code, then add one in Account." />
      ) : null}
    </WelcomeCard>
  );
}

type CodeProps = { email: string; onSignedIn: OnSignedIn; onBack: () => void };

const codeForm = z.object({ code: signInCode });

function CodeStep({ email, onSignedIn, onBack }: CodeProps): ReactElement {
  const form = useSchemaForm(codeForm, { code: "" });
  const verify = useApiMutation(api.verifyCode, { form, onSuccess: (signedIn) => onSignedIn(signedIn, "code") });
  const resend = useApiMutation(api.startSignIn, { onSuccess: () => showToast("A new code is on its way") });
  const handleSubmit = form.handleSubmit(({ code }) => verify.mutate({ body: { email, code } }));

  return (
    <WelcomeCard
      title="Check your e-mail"
      lead={`We sent a six-digit code to ${email}.`}
      footnote={`The code works once, for ${limits.codeMinutes} minutes.`}
    >
      <FormField
        control={form.control}
        name="code"
        label="Code"
        required
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        inputStyle={styles.code}
        onSubmitEditing={() => void handleSubmit()}
      />
      <WriteError error={verify.formError} onRetry={handleSubmit} />
      <WriteError error={resend.error} onRetry={resend.retry} />
      <Button label={verify.isPending ? "Signing in…" : "Sign in"} busy={verify.isPending} onPress={handleSubmit} />
      <View style={styles.others}>
        <Button label="Change e-mail" variant="plain" size="sm" onPress={onBack} />
        <Button
          label="Send again"
          variant="plain"
          size="sm"
          busy={resend.isPending}
          onPress={() => resend.mutate({ body: { email } })}
        />
      </View>
    </WelcomeCard>
  );
}

const styles = StyleSheet.create({
  or: { flexDirection: "row", alignItems: "center", gap: 12, marginVertical: -4 },
  rule: { flex: 1 },
  code: { fontSize: 22, fontWeight: "700", letterSpacing: 8, textAlign: "center" },
  others: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", marginVertical: -8 },
});
