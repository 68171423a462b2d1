import { useState } from 'react';

import { useSetting, useToolkit } from '@/context/toolkit';
import type { LiveField } from '@/hooks/calculator/useCalculator';
import { useChangeSettings } from '@/hooks/settings/useChangeSettings';
import { useFieldError } from '@/hooks/form/useFieldError';
import { feedback } from '@/lib/services/device/feedback';
import { parseRpm } from '@/lib/utils/typedDollars';
import type { Settings } from '@/types/settings.types';

export interface SettingsForm {
    defaultRpm: LiveField;
    theme: Settings['theme'];
    setTheme: (theme: Settings['theme']) => void;
    analyticsEnabled: boolean;
    setAnalyticsEnabled: (enabled: boolean) => void;
    clearCache: () => void;
}

export function useSettingsForm(): SettingsForm {
    const { cache, draft } = useToolkit();
    const change = useChangeSettings();
    const storedRpm = useSetting('defaultRpm');
    const [typing, setTyping] = useState<{ text: string; rpmBefore: string }>();
    const text = typing?.text ?? storedRpm;
    const { error, onBlur } = useFieldError(text, parseRpm(text));

    // Stored as it is typed, so that leaving loses nothing. Text that turns invalid puts back the value from
    // before the typing: "1,500" must not leave the "1,50" that was typed on the way.
    async function typeRpm(next: string): Promise<void> {
        const rpmBefore = typing?.rpmBefore ?? storedRpm;
        setTyping({ text: next, rpmBefore });
        const parsed = parseRpm(next);
        if (await change({ defaultRpm: parsed.ok ? parsed.value : rpmBefore })) draft.followDefaultRpm();
    }

    function finishRpm(): void {
        onBlur();
        const parsed = parseRpm(text);
        if (parsed.ok) setTyping({ text, rpmBefore: parsed.value });
        else if (!text.trim()) setTyping(undefined);
    }

    return {
        defaultRpm: { value: text, error, onChangeText: (next) => void typeRpm(next), onBlur: finishRpm },
        theme: useSetting('theme'),
        setTheme: (theme) => void change({ theme }),
        analyticsEnabled: useSetting('analyticsEnabled'),
        setAnalyticsEnabled: (analyticsEnabled) => void change({ analyticsEnabled }),
        clearCache: () =>
            void cache.clear().then(
                () => feedback.done('Lookup cache cleared'),
                () => feedback.failed('Could not clear the cache. Try again.'),
            ),
    };
}
