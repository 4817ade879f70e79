import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spacedDate } from '../../components/birth/birthValues';
import { Card, DatePicker, Field, IconButton, Input } from '../../components/ui';
import { DATE_RANGE, isFullyTyped, readTypedDate, YEARS } from './typedDate';

interface DateChooserProps {
  date: string | undefined;
  today: string;
  /** Given no date while the text names none. */
  onChange: (date: string | undefined) => void;
}

export function DateChooser({ date, today, onChange }: DateChooserProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [typing, setTyping] = useState(false);
  const [picking, setPicking] = useState(false);
  const text = date && !typing ? spacedDate(date) : typed;
  const problem = text.trim() && (!typing || isFullyTyped(text)) ? readTypedDate(text).problem : undefined;
  const facts = { ...YEARS, example: today.replace(/-/g, '') };

  function type(next: string): void {
    setTyped(next);
    setTyping(true);
    onChange(readTypedDate(next).date);
  }

  function pick(picked: string): void {
    setTyping(false);
    onChange(picked);
  }

  return (
    <Card>
      <Field
        label={t('fortune.date.label')}
        hint={date ? undefined : t('fortune.date.hint', facts)}
        error={problem && t(`fortune.date.errors.${problem}`, facts)}
      >
        <Input
          label={t('fortune.date.label')}
          placeholder={t('fortune.date.placeholder', facts)}
          inputMode="numeric"
          enterKeyHint="done"
          autoComplete="off"
          value={text}
          invalid={problem !== undefined}
          onChangeText={type}
          onBlur={() => setTyping(false)}
          right={
            <IconButton
              icon="calendar"
              size={20}
              color="primary"
              label={t('fortune.date.pick')}
              onPress={() => setPicking(true)}
            />
          }
        />
      </Field>
      <DatePicker
        {...DATE_RANGE}
        visible={picking}
        title={t('fortune.date.label')}
        value={date ?? today}
        onPick={pick}
        onClose={() => setPicking(false)}
      />
    </Card>
  );
}
