import {
    INVASION_ICONS,
    PLACE_ICONS,
    REPORT_ICONS,
    TYPE_ICONS,
} from '../../../theme/icons'
import { MARKER_COLORS, TEAM_COLORS, TYPE_COLORS } from '../../../theme/colors'
import { StyleSheet, View } from 'react-native'
import AppText from '../../atoms/AppText'
import { CREATURE_TYPES } from '../../../types/species'
import Card from '../../atoms/Card'
import type { MarkerAppearance } from '../../../utils/describe-marker'
import MarkerFace from '../../molecules/MarkerFace'
import React from 'react'
import TitledGroup from '../../molecules/TitledGroup'
import { capitalizeText } from '../../../utils/format'
import { getPlaceAppearance } from '../../../theme/appearance'

const CREATURE: MarkerAppearance = {
    icon: TYPE_ICONS.water,
    color: TYPE_COLORS.water,
    shape: 'circle',
}

const buildSquare = (
    icon: MarkerAppearance['icon'],
    color: string,
): MarkerAppearance => ({
    icon,
    color,
    shape: 'square',
})

const buildPlaceMark = (
    kind: keyof typeof PLACE_ICONS,
    eventOnly = false,
): MarkerAppearance => ({
    ...getPlaceAppearance({ kind, eventOnly }),
    isSmall: true,
})

const GROUPS: Record<string, Record<string, MarkerAppearance>> = {
    Spawns: {
        Spawn: CREATURE,
        '100% IV': {
            ...CREATURE,
            badge: '100',
            badgeColor: MARKER_COLORS.brand,
        },
        'PvP rank': {
            ...CREATURE,
            badge: '#1',
            badgeColor: MARKER_COLORS.stop,
        },
        'Weather boosted': { ...CREATURE, isBoosted: true },
        'Low trust': {
            ...CREATURE,
            color: MARKER_COLORS.lowTrust,
            isDimmed: true,
        },
        'Probably gone': { ...CREATURE, isDimmed: true },
    },
    'Live at a place': {
        'Raid egg': { ...buildSquare('egg', TEAM_COLORS.blue), badge: 'T3' },
        'Raid, in team color': {
            ...buildSquare(REPORT_ICONS.raid, TEAM_COLORS.red),
            badge: 'T5',
        },
        'Max battle': buildSquare(
            PLACE_ICONS.powerSpot,
            MARKER_COLORS.powerSpot,
        ),
        Quest: buildSquare(REPORT_ICONS.quest, MARKER_COLORS.stop),
        Grunt: buildSquare(INVASION_ICONS.grunt, MARKER_COLORS.invasion),
        Leader: buildSquare(INVASION_ICONS.leader, MARKER_COLORS.invasion),
        Boss: buildSquare(INVASION_ICONS.boss, MARKER_COLORS.invasion),
    },
    Places: {
        Stop: buildPlaceMark('stop'),
        'Lured stop': {
            ...buildSquare(REPORT_ICONS.lure, MARKER_COLORS.lure),
            isSmall: true,
        },
        'Event-only stop': buildPlaceMark('stop', true),
        Gym: buildPlaceMark('gym'),
        Portal: buildPlaceMark('portal'),
        'Power spot': buildPlaceMark('powerSpot'),
    },
    'Creature types': Object.fromEntries(
        CREATURE_TYPES.map(type => [
            capitalizeText(type),
            {
                icon: TYPE_ICONS[type],
                color: TYPE_COLORS[type],
                shape: 'circle',
            },
        ]),
    ),
}

const LegendContent: React.FC = () => (
    <>
        <AppText color="textMuted">
            A number marks several things close together; tap it to zoom in.
            Hold anywhere on the map to report there.
        </AppText>
        {Object.entries(GROUPS).map(([title, appearances]) => (
            <TitledGroup key={title} title={title}>
                <Card isFlush style={styles.grid}>
                    {Object.entries(appearances).map(([label, appearance]) => (
                        <View key={label} style={styles.cell}>
                            <MarkerFace {...appearance} />
                            <AppText variant="secondary" isCentered>
                                {label}
                            </AppText>
                        </View>
                    ))}
                </Card>
            </TitledGroup>
        ))}
    </>
)

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: 8 },
    cell: { width: '33.3%', alignItems: 'center', padding: 4 },
})

export default LegendContent
