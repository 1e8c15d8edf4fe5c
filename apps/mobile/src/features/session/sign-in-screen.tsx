import { api, limits, signInCode, type SignedIn } from "@larder/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";
import { WriteError } from "@/components/ui/write-error";
import { useSchemaForm } from "@/src/lib/form";
import { useApiMutation } from "@/src/lib/use-api";
import { beginSession, useSession } from "./session-store";
import { WelcomeCard } from "./welcome-card";

type OnSignedIn = (signedIn: SignedIn) => Promise<void>;

export function SignInScreen({ onSignedIn = beginSession }: { onSignedIn?: OnSignedIn }): ReactElement {
  const [step, setStep] = useState({ email: "", sent: false });
  return step.sent ? (
    <CodeStep email={step.email} onSignedIn={onSignedIn} onBack={() => setStep({ ...step, sent: false })} />
  ) : (
    <EmailStep email={step.email} onSent={(email) => setStep({ email, sent: true })} />
  );
}

type EmailProps = { email: string; onSent: (email: string) => void };

function EmailStep({ email, onSent }: EmailProps): ReactElement {
  const expired = useSession((session) => session.expired);
  const form = useSchemaForm(api.startSignIn.body, { email });
  const start = useApiMutation(api.startSignIn, { form, onSuccess: (_, { body }) => onSent(body.email) });
  const handleSubmit = form.handleSubmit((body) => start.mutate({ body }));

  return (
    <WelcomeCard
      title="Sign in"
      lead="Order from your suppliers, find new products and talk to the people who make them."
      footnote="New here? The same code creates your account."
    >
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
    </WelcomeCard>
  );
}

type CodeProps = { email: string; onSignedIn: OnSignedIn; onBack: () => void };

const codeForm = z.object({ code: signInCode });

function CodeStep({ email, onSignedIn, onBack }: CodeProps): ReactElement {
  const form = useSchemaForm(codeForm, { code: "" });
  const verify = useApiMutation(api.verifyCode, { form, onSuccess: onSignedIn });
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
  code: { fontSize: 22, fontWeight: "700", letterSpacing: 8, textAlign: "center" },
  others: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", marginVertical: -8 },
});
