import AppText from '../atoms/AppText'
import FieldError from '../atoms/FieldError'
import React from 'react'
import Stack from '../atoms/Stack'

interface TitledGroupProps extends React.PropsWithChildren {
    title: string
    /** Shown at the end of the title's line, such as a count. */
    note?: string
    error?: string
}

const TitledGroup: React.FC<TitledGroupProps> = ({
    title,
    note,
    error,
    children,
}) => (
    <Stack>
        <Stack isRow>
            <Stack isFlexible>
                <AppText variant="strong" role="heading">
                    {title}
                </AppText>
            </Stack>
            {note !== undefined && (
                <AppText variant="label" color="textMuted">
                    {note}
                </AppText>
            )}
        </Stack>
        {children}
        <FieldError message={error} />
    </Stack>
)

export default TitledGroup
