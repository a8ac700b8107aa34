import ReportField, { type ReportFieldsProps } from './ReportField'
import { TEAM_LABELS, listOptions } from '../../../utils/labels'
import ChipGroup from '../../molecules/ChipGroup'
import DefendersField from './DefendersField'
import { GYM_SLOT_COUNT } from '../../../domain/gyms'
import OptionGrid from '../../molecules/OptionGrid'
import { PLACE_ICONS } from '../../../theme/icons'
import React from 'react'
import { TEAM_COLORS } from '../../../theme/colors'
import TitledGroup from '../../molecules/TitledGroup'

const TEAM_OPTIONS = listOptions(TEAM_LABELS).map(option => ({
    ...option,
    icon: PLACE_ICONS.gym,
    color: TEAM_COLORS[option.value],
}))
const SLOT_OPTIONS = Array.from({ length: GYM_SLOT_COUNT + 1 }, (_, count) => ({
    value: count,
    label: String(count),
}))

const GymFields: React.FC<ReportFieldsProps> = ({ reportForm }) => (
    <>
        <ReportField
            reportForm={reportForm}
            name="team"
            render={({ error, ...field }) => (
                <TitledGroup title="Team" error={error}>
                    <OptionGrid
                        label="Team"
                        options={TEAM_OPTIONS}
                        {...field}
                    />
                </TitledGroup>
            )}
        />
        {reportForm.values.team !== 'none' && (
            <>
                <ReportField
                    reportForm={reportForm}
                    name="openSlots"
                    render={({ value, error, onChange }) => (
                        <TitledGroup title="Open slots" error={error}>
                            <ChipGroup
                                label="Open slots"
                                options={SLOT_OPTIONS}
                                selected={value}
                                onPress={onChange}
                            />
                        </TitledGroup>
                    )}
                />
                <ReportField
                    reportForm={reportForm}
                    name="defenders"
                    render={field => <DefendersField {...field} />}
                />
            </>
        )}
    </>
)

export default GymFields
