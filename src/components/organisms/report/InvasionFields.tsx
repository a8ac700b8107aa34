import {
    BOSS_NAME,
    INVASION_END_CHOICES,
    INVASION_END_RANGE,
    LEADER_NAMES,
} from '../../../utils/forms/invasion-form'
import { INVASION_KIND_LABELS, listOptions } from '../../../utils/labels'
import { MARKER_COLORS, TYPE_COLORS } from '../../../theme/colors'
import ReportField, { type ReportFieldsProps } from './ReportField'
import AppText from '../../atoms/AppText'
import { CREATURE_TYPES } from '../../../types/species'
import ChipGroup from '../../molecules/ChipGroup'
import OptionPickerField from './OptionPickerField'
import React from 'react'
import ReportTimeField from './ReportTimeField'
import SegmentedControl from '../../molecules/SegmentedControl'
import { TYPE_ICONS } from '../../../theme/icons'
import TitledGroup from '../../molecules/TitledGroup'
import { capitalizeText } from '../../../utils/format'

const GRUNT_OPTIONS = [
    ...CREATURE_TYPES.map(value => ({
        value,
        icon: TYPE_ICONS[value],
        color: TYPE_COLORS[value],
    })),
    {
        value: 'mixed',
        icon: 'shuffle-variant',
        color: MARKER_COLORS.invasion,
    } as const,
    {
        value: 'decoy',
        icon: 'incognito',
        color: MARKER_COLORS.invasion,
    } as const,
].map(option => ({ ...option, label: capitalizeText(option.value) }))

const LEADER_OPTIONS = LEADER_NAMES.map(name => ({ value: name, label: name }))

const InvasionFields: React.FC<ReportFieldsProps> = ({ reportForm }) => {
    const { invasionKind } = reportForm.values
    return (
        <>
            <ReportField
                reportForm={reportForm}
                name="invasionKind"
                render={({ value, onChange }) => (
                    <TitledGroup title="Who is there?">
                        <SegmentedControl
                            label="Who is there?"
                            options={listOptions(INVASION_KIND_LABELS)}
                            value={value}
                            onChange={onChange}
                        />
                    </TitledGroup>
                )}
            />
            {invasionKind === 'grunt' && (
                <ReportField
                    reportForm={reportForm}
                    name="gruntType"
                    render={field => (
                        <OptionPickerField
                            title="Grunt type"
                            options={GRUNT_OPTIONS}
                            isOptional
                            {...field}
                        />
                    )}
                />
            )}
            {invasionKind === 'leader' && (
                <ReportField
                    reportForm={reportForm}
                    name="leaderName"
                    render={({ value, onChange }) => (
                        <TitledGroup title="Which leader?" note="optional">
                            <ChipGroup
                                label="Which leader?"
                                options={LEADER_OPTIONS}
                                selected={value}
                                onPress={name =>
                                    onChange(name === value ? null : name)
                                }
                            />
                        </TitledGroup>
                    )}
                />
            )}
            {invasionKind === 'boss' && (
                <AppText color="textMuted">
                    This reports {BOSS_NAME} himself. For a decoy, choose Grunt.
                </AppText>
            )}
            <ReportTimeField
                reportForm={reportForm}
                name="end"
                title="Ends in"
                choices={INVASION_END_CHOICES}
                range={INVASION_END_RANGE}
            />
        </>
    )
}

export default InvasionFields
