import PillButton from '../../components/atoms/PillButton'
import React from 'react'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import Stack from '../../components/atoms/Stack'
import StateMessage from '../../components/molecules/StateMessage'
import ThemeProvider from '../../components/organisms/settings/ThemeProvider'

const TITLES = {
    storage: 'Couldn’t open the data on this phone',
    crash: 'Something went wrong',
}

interface RecoveryScreenProps {
    cause: keyof typeof TITLES
    onRetry: () => void
    onClearCache: () => void
}

/** Renders without a runtime. */
const RecoveryScreen: React.FC<RecoveryScreenProps> = ({
    cause,
    onRetry,
    onClearCache,
}) => (
    <ThemeProvider preference="system">
        <ScreenFrame title="Tallgrass">
            <StateMessage
                icon="alert-circle-outline"
                title={TITLES[cause]}
                message="If trying again doesn’t help, clear the cache. That removes only the last scan’s results, not your areas, routes or settings."
            />
            <Stack gap={10}>
                <PillButton
                    label="Try again"
                    icon="refresh"
                    onPress={onRetry}
                />
                <PillButton
                    label="Clear cache and restart"
                    variant="outlined"
                    onPress={onClearCache}
                />
            </Stack>
        </ScreenFrame>
    </ThemeProvider>
)

export default RecoveryScreen
