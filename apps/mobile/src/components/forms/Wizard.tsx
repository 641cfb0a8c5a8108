import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Button } from '../base/Button';
import { Icon, type IconName } from '../base/Icon';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { ScrollBody } from '../layout/ScrollBody';
import { StickyBar } from '../layout/StickyBar';
import { FormError } from './FormError';
import type { ActionForm } from './useActionForm';

interface WizardStep<Values extends FieldValues> {
  label: string;
  icon: IconName;
  /** Validated before a later step opens. */
  fields: Path<Values>[];
  content: ReactNode;
}

interface WizardProps<Values extends FieldValues> {
  form: ActionForm<Values>;
  steps: WizardStep<Values>[];
  submitLabel: string;
  isSubmitDisabled?: boolean;
}

export function Wizard<Values extends FieldValues>({
  form,
  steps,
  submitLabel,
  isSubmitDisabled,
}: WizardProps<Values>): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const nextStep = steps[stepIndex + 1];

  /** Stops at the first earlier step that has an error. Returns whether none had one. */
  async function validateStepsBefore(targetIndex: number): Promise<boolean> {
    for (const [index, step] of steps.slice(0, targetIndex).entries()) {
      if (await form.trigger(step.fields)) continue;
      setStepIndex(index);
      return false;
    }
    return true;
  }

  async function openStep(index: number): Promise<void> {
    if (index < stepIndex || (await validateStepsBefore(index))) setStepIndex(index);
  }

  async function submitSteps(): Promise<void> {
    if (await validateStepsBefore(steps.length)) form.submit();
  }

  return (
    <>
      <Row role="tablist" gap="xxs" style={styles.progress}>
        <View
          style={[styles.line, { left: `${50 / steps.length}%`, right: `${50 / steps.length}%` }]}
        />
        {steps.map(({ label, icon }, index) => (
          <Touchable
            key={label}
            role="tab"
            aria-selected={index === stepIndex}
            onPress={() => void openStep(index)}
            style={styles.step}
          >
            <View style={[styles.circle, index <= stepIndex && styles.reachedCircle]}>
              <Icon
                name={index < stepIndex ? 'checkmark' : icon}
                size={16}
                color={index <= stepIndex ? 'inverse' : 'secondary'}
              />
            </View>
            <Text
              variant="pill"
              color={index === stepIndex ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
      <ScrollBody key={stepIndex}>
        <FormError control={form.control} />
        {steps[stepIndex]?.content}
      </ScrollBody>
      <StickyBar>
        {stepIndex > 0 && (
          <Button
            grow
            variant="neutral"
            label={t('common.previous')}
            onPress={() => setStepIndex(stepIndex - 1)}
          />
        )}
        {nextStep ? (
          <Button
            grow
            label={t('common.nextStep', { step: nextStep.label })}
            onPress={() => void openStep(stepIndex + 1)}
          />
        ) : (
          <Button
            grow
            label={submitLabel}
            isBusy={form.isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={() => void submitSteps()}
          />
        )}
      </StickyBar>
    </>
  );
}

const CIRCLE_SIZE = 32;

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.sm, backgroundColor: colors.surface },
  line: {
    position: 'absolute',
    top: spacing.sm + CIRCLE_SIZE / 2 - 1,
    height: 2,
    backgroundColor: colors.border,
  },
  step: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  reachedCircle: { backgroundColor: colors.primary },
});
