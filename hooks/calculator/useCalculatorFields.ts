import { useStore } from 'zustand';

import { MAX_LABEL_LENGTH } from '@/config/limits';
import { useToolkit } from '@/context/toolkit';
import { TERM_PROBLEMS } from '@/data/inputMessages';
import { useFieldError } from '@/hooks/form/useFieldError';
import { fieldsInView } from '@/lib/stores/calculatorDraft';
import { showCount, showDollars } from '@/lib/utils/figures';
import { solveEstimate } from '@/lib/utils/quotes';
import { countCharacters } from '@/lib/utils/text';
import { isShortAmount, parseEarnings, parseRpm } from '@/lib/utils/typedDollars';
import { hasTwoReadings } from '@/lib/utils/typedNumbers';
import { parseViews } from '@/lib/utils/typedViews';
import type { CalculatorMode, EstimateValues } from '@/types/calculation.types';
import type { LiveField } from '@/types/field.types';

export interface CalculatorFields extends Record<'views' | 'rpm' | 'earnings' | 'label', LiveField> {
    mode: CalculatorMode;
    setMode: (mode: CalculatorMode) => void;
    /** Undefined until the mode's two numbers are valid and have an answer. */
    estimate?: EstimateValues;
    /** The earnings that were entered, in a mode that takes them. */
    target?: string;
    /** Why two valid numbers have no answer. */
    problem?: string;
}

/** Four digits can be taken in at a glance. */
const SHORT_ENOUGH = /^\d{1,4}$/;

function echoViews(typed: string, views: number): string | undefined {
    const [text, full] = [typed.trim(), showCount(views)];
    return text === full || SHORT_ENOUGH.test(text) ? undefined : `${text} is ${full}`;
}

function echoEarnings(typed: string, dollars: string): string | undefined {
    const isEasilyMisread = isShortAmount(typed) || hasTwoReadings(typed.replace(/[^\d.,]/g, ''));
    return isEasilyMisread ? `${typed.trim()} is ${showDollars(dollars)}` : undefined;
}

export function useCalculatorFields(): CalculatorFields {
    const { draft } = useToolkit();
    const state = useStore(draft.state);
    const fields = fieldsInView(state);
    const rpmText = fields.rpm ?? state.defaultRpm;

    const views = parseViews(fields.views);
    const rpm = parseRpm(rpmText);
    const earnings = parseEarnings(fields.earnings);
    const label = fields.label.trim();
    const solved = solveEstimate(fields.mode, { views, rpm, earnings });

    return {
        mode: fields.mode,
        setMode: (mode) => draft.type({ mode }),
        views: {
            value: fields.views,
            echo: views.ok ? echoViews(fields.views, views.value) : undefined,
            onChangeText: (text) => draft.type({ views: text }),
            ...useFieldError(fields.views, views),
        },
        rpm: { value: rpmText, onChangeText: (text) => draft.type({ rpm: text }), ...useFieldError(rpmText, rpm) },
        earnings: {
            value: fields.earnings,
            echo: earnings.ok ? echoEarnings(fields.earnings, earnings.value) : undefined,
            onChangeText: (text) => draft.type({ earnings: text }),
            ...useFieldError(fields.earnings, earnings),
        },
        label: {
            value: fields.label,
            error: countCharacters(label) > MAX_LABEL_LENGTH ? TERM_PROBLEMS.tooLong(MAX_LABEL_LENGTH) : undefined,
            onChangeText: (text) => draft.type({ label: text }),
        },
        estimate: solved?.ok ? { label: label || undefined, ...solved.value } : undefined,
        target: earnings.ok ? earnings.value : undefined,
        problem: solved?.ok === false ? solved.message : undefined,
    };
}
