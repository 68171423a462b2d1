/** A field that is judged as it is typed. */
export interface LiveField {
    value: string;
    error?: string;
    /** How the text was read, where that is not plain to see. */
    echo?: string;
    onChangeText: (text: string) => void;
    onBlur?: () => void;
}
