import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import AppText from '../../components/atoms/AppText'
import Icon from '../../components/atoms/Icon'
import OnboardingArtwork from '../../components/molecules/OnboardingArtwork'
import PillButton from '../../components/atoms/PillButton'
import React from 'react'
import { SCREEN_PADDING } from '../../theme/metrics'
import { SafeAreaView } from 'react-native-safe-area-context'
import Stack from '../../components/atoms/Stack'
import { settingsChanged } from '../../store/slices/settings-slice'
import { useAppDispatch } from '../../hooks/use-app-store'
import { useAppTheme } from '../../theme/themes'
import { useRequestLocation } from '../../hooks/use-request-location'

/** The height of everything below the artwork, including typical safe area insets. */
const TEXT_AND_BUTTONS_HEIGHT = 430
const MIN_ARTWORK_SIZE = 140

const FEATURES = [
    {
        icon: 'account-group',
        title: 'Fed by players like you',
        description: 'Every marker is someone’s report.',
    },
    {
        icon: 'incognito',
        title: 'No account, no tracking',
        description: 'We never touch your game login.',
    },
    {
        icon: 'heart-outline',
        title: 'Fan-made and unofficial',
        description: 'Not affiliated with the game’s makers.',
    },
] as const

const OnboardingScreen: React.FC = () => {
    const dispatch = useAppDispatch()
    const requestLocation = useRequestLocation()
    const { palette } = useAppTheme()
    const { width, height } = useWindowDimensions()

    const finishOnboarding = (): void => {
        dispatch(settingsChanged({ isOnboarded: true }))
    }

    return (
        <SafeAreaView style={styles.screen}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
                <OnboardingArtwork
                    size={Math.max(
                        MIN_ARTWORK_SIZE,
                        Math.min(
                            width - 48,
                            height - TEXT_AND_BUTTONS_HEIGHT - 40,
                        ),
                    )}
                />
                <Stack gap={0}>
                    <AppText variant="display" role="heading">
                        Tallgrass
                    </AppText>
                    <AppText color="textMuted">
                        See what’s out there before you head out.
                    </AppText>
                </Stack>
                <Stack gap={10}>
                    {FEATURES.map(({ icon, title, description }) => (
                        <Stack key={icon} isRow gap={12}>
                            <Icon name={icon} size={26} color={palette.info} />
                            <Stack gap={0} isFlexible>
                                <AppText variant="rowTitle">{title}</AppText>
                                <AppText variant="secondary" color="textMuted">
                                    {description}
                                </AppText>
                            </Stack>
                        </Stack>
                    ))}
                </Stack>
            </ScrollView>
            <Stack gap={10} style={styles.actions}>
                <PillButton
                    label="Use location"
                    icon="crosshairs-gps"
                    onPress={() => requestLocation().then(finishOnboarding)}
                />
                <PillButton
                    label="Pick area on map"
                    variant="outlined"
                    onPress={finishOnboarding}
                />
            </Stack>
        </SafeAreaView>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: 16,
        paddingHorizontal: 24,
        paddingTop: 12,
    },
    actions: { padding: SCREEN_PADDING },
})

export default OnboardingScreen
