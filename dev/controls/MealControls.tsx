import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/fields/Field';
import { useShowToast } from '@/hooks/useShowToast';
import { DEV_CONSOLE_URL } from '../devConsoleUrl';
import type { FakeServices } from '../standIns/createFakeServices';

const SPEECH_FAILURES = ['no_speech', 'network', 'unavailable'] as const;
const MODEL_SCRIPTS = {
  slow: { delayMs: 5000 },
  timeout: { delayMs: 60_000 },
  'status 429': { status: 429 },
  refusal: { refusal: 'I cannot help with that.' },
  malformed: { content: '{"foods": [' },
  'no food': { output: { foods: [], note: null } },
};

async function scriptModelAnswer(script: object): Promise<void> {
  await fetch(`${DEV_CONSOLE_URL}/language-model/scripts`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(script),
  });
}

function ScriptButton({
  label,
  applyScript,
}: {
  label: string;
  applyScript: () => Promise<void> | void;
}): ReactNode {
  const showToast = useShowToast();

  async function applyAndConfirm(): Promise<void> {
    await applyScript();
    showToast({ text: `Scripted: ${label}` });
  }

  return <Button label={label} variant="secondary" size="small" onPress={applyAndConfirm} />;
}

export function MealControls({ services }: { services: FakeServices }): ReactNode {
  return (
    <Card title="Meal logging">
      <Field label="Next model answer">
        <View className="flex-row flex-wrap gap-2">
          {Object.entries(MODEL_SCRIPTS).map(([label, script]) => (
            <ScriptButton key={label} label={label} applyScript={() => scriptModelAnswer(script)} />
          ))}
        </View>
      </Field>
      <Field label="Next speech result">
        <View className="flex-row flex-wrap gap-2">
          {SPEECH_FAILURES.map((failure) => (
            <ScriptButton
              key={failure}
              label={failure}
              applyScript={() => services.speech.scriptResult({ transcript: '', failure })}
            />
          ))}
        </View>
      </Field>
    </Card>
  );
}
