import type { DecimalMark, NumberQuestion } from "@larder/contract";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

type Props = { question: NumberQuestion; disabled: boolean; onAnswer: (mark: DecimalMark) => void };

/** Each reading is put in words, since in figures both would look like the number in question. */
export function NumberQuestionCard({ question, disabled, onAnswer }: Props): ReactElement {
  const { column, row, written, readings } = question;
  const sign = column === "price" ? "€" : "";

  function describe(mark: DecimalMark): string {
    const value = readings[mark];
    return written.includes(mark)
      ? `About ${sign}${value.toFixed(2)}: the ${mark === "." ? "point" : "comma"} marks decimals`
      : `${sign}${value}: it marks thousands`;
  }

  const marks: DecimalMark[] = written.includes(".") ? [".", ","] : [",", "."];
  return (
    <Card gap={12}>
      <Text role="heading" aria-level={2} variant="section">{`What does “${written}” mean?`}</Text>
      <Text tone="second">{`It is the ${column} in row ${row}. Your answer holds for every ${column} written like it.`}</Text>
      {marks.map((mark) => (
        <Button
          key={mark}
          label={describe(mark)}
          variant="outline"
          disabled={disabled}
          onPress={() => onAnswer(mark)}
        />
      ))}
    </Card>
  );
}
