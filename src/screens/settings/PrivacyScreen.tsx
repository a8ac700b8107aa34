import AppText from '../../components/atoms/AppText'
import Card from '../../components/atoms/Card'
import DeleteDataButton from '../../components/organisms/settings/DeleteDataButton'
import Icon from '../../components/atoms/Icon'
import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import Stack from '../../components/atoms/Stack'
import { StyleSheet } from 'react-native'
import TitledGroup from '../../components/molecules/TitledGroup'
import { useAppTheme } from '../../theme/themes'

const SECTIONS = [
    {
        title: 'On the server',
        facts: [
            {
                icon: 'incognito',
                title: 'A random number for this phone',
                description:
                    'It carries your trust score and role. There’s no account, name or game login.',
            },
            {
                icon: 'map-marker-outline',
                title: 'What you report',
                description:
                    'Reports with their spot and time, flags, and “Still here” or “Gone” answers. They’re erased 7 days after the report ends. Places you add stay on the map.',
            },
            {
                icon: 'bell-outline',
                title: 'Your alerts, while they’re on',
                description:
                    'What you watch, the outline of your active area and a random alert token.',
            },
        ],
    },
    {
        title: 'Only on this phone',
        facts: [
            {
                icon: 'cellphone',
                title: 'Your setup',
                description:
                    'Scan areas, routes, filters, settings, the last map view and the last scan’s results.',
            },
        ],
    },
    {
        title: 'Never stored',
        facts: [
            {
                icon: 'radar',
                title: 'Where you scan',
                description:
                    'The server uses that spot to answer, then forgets it. It doesn’t save your IP address either.',
            },
        ],
    },
    {
        title: 'Who else sees something',
        facts: [
            {
                icon: 'account-group-outline',
                title: 'Other players',
                description:
                    'They see each report and its reporter’s trust score, never who sent it. A pin at your position shows where you were.',
            },
            {
                icon: 'map-outline',
                title: 'The map provider',
                description:
                    'Apple on iPhone and Google on Android load the map you look at. Google collects your IP address and a pseudonymous identifier. Tallgrass has no ads or analytics.',
            },
        ],
    },
] as const

const PrivacyScreen: React.FC<RootScreenProps<'Privacy'>> = ({
    navigation,
}) => {
    const { palette } = useAppTheme()
    return (
        <ScreenFrame title="Privacy" onBack={navigation.goBack}>
            {SECTIONS.map(section => (
                <TitledGroup key={section.title} title={section.title}>
                    <Card style={styles.card}>
                        {section.facts.map(({ icon, title, description }) => (
                            <Stack
                                key={icon}
                                isRow
                                gap={12}
                                style={styles.fact}>
                                <Icon
                                    name={icon}
                                    size={24}
                                    color={palette.info}
                                />
                                <Stack gap={2} isFlexible>
                                    <AppText variant="rowTitle">
                                        {title}
                                    </AppText>
                                    <AppText
                                        variant="secondary"
                                        color="textMuted">
                                        {description}
                                    </AppText>
                                </Stack>
                            </Stack>
                        ))}
                    </Card>
                </TitledGroup>
            ))}
            <DeleteDataButton />
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({
    card: { gap: 16 },
    fact: { alignItems: 'flex-start' },
})

export default PrivacyScreen
