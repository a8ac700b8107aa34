import { type FormType, useReportTab } from '../../hooks/use-report-tab'
import OptionGrid, {
    type GridOption,
} from '../../components/molecules/OptionGrid'
import { REPORT_TYPE_LABELS, listOptions } from '../../utils/labels'
import { StyleSheet, View } from 'react-native'
import { filtersReset, selectFilters } from '../../store/slices/filters-slice'
import { useAppDispatch, useAppSelector } from '../../hooks/use-app-store'
import BlockedBanner from '../../components/organisms/BlockedBanner'
import DialogModal from '../../components/molecules/DialogModal'
import PillButton from '../../components/atoms/PillButton'
import { REPORT_ICONS } from '../../theme/icons'
import React from 'react'
import ReportFields from '../../components/organisms/report/ReportFields'
import type { SavedReport } from '../../types/models'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import SubmitFooter from '../../components/organisms/report/SubmitFooter'
import SuggestPlaceFields from '../../components/organisms/places/SuggestPlaceFields'
import type { TabScreenProps } from '../../types/navigation'
import { applyFilters } from '../../domain/filters'
import { useShowOnMap } from '../../hooks/use-show-on-map'
import { useToast } from '../../context/toast-context'

const TYPE_OPTIONS: GridOption<FormType>[] = [
    ...listOptions(REPORT_TYPE_LABELS).map(option => ({
        ...option,
        icon: REPORT_ICONS[option.value],
    })),
    { value: 'place', label: 'Place', icon: 'map-marker-plus' },
]

const getSavedMessage = ({ type, isMerged }: SavedReport): string => {
    if (isMerged) return 'Merged with another report of the same spawn.'
    return type === 'weather'
        ? 'Thanks! The weather here is up to date.'
        : 'Thanks! Your report is on the map.'
}

const ReportScreen: React.FC<TabScreenProps<'Report'>> = ({
    navigation,
    route,
}) => {
    const dispatch = useAppDispatch()
    const filters = useAppSelector(selectFilters)
    const showOnMap = useShowOnMap()
    const showToast = useToast()
    const {
        type,
        selectType,
        reportForm,
        placeForm,
        draftConflict,
        pickExistingPlace,
    } = useReportTab({
        navigation,
        route,
        onReportSaved: (report, { coordinate }) => {
            const isFilteredOut =
                applyFilters(
                    { places: [], reports: report.mapUpdate.objects },
                    filters,
                ).hiddenCount > 0
            showToast(
                isFilteredOut
                    ? {
                          message:
                              'Thanks! Your report is live, but your filters hide it.',
                          action: {
                              label: 'Reset filters',
                              onPress: () => dispatch(filtersReset()),
                          },
                      }
                    : { message: getSavedMessage(report) },
            )
            // A weather report's own position is its cell's center, which can be kilometers from the pin.
            showOnMap((report.type === 'weather' && coordinate) || report)
        },
        onPlaceSaved: place => {
            showToast({ message: `Thanks! ${place.name} is on the map.` })
            showOnMap(place)
        },
    })
    const { submitForm, isSubmitting, submitError } =
        type === 'place' ? placeForm : reportForm
    const { scrollRef, contentRef } = reportForm.errorScroll

    return (
        <ScreenFrame
            title="Report"
            scrollRef={scrollRef}
            headerAction={
                <PillButton
                    variant="text"
                    label="My reports"
                    onPress={() => navigation.navigate('MyReports')}
                />
            }
            footer={
                <SubmitFooter
                    label={type === 'place' ? 'Add place' : 'Send report'}
                    isSubmitting={isSubmitting}
                    submitError={submitError}
                    onSubmit={submitForm}
                />
            }>
            <View ref={contentRef} style={styles.content}>
                <BlockedBanner />
                <OptionGrid
                    label="What to report"
                    options={TYPE_OPTIONS}
                    value={type}
                    onChange={selectType}
                />
                {type === 'place' ? (
                    <SuggestPlaceFields
                        control={placeForm.form.control}
                        onPickExisting={pickExistingPlace}
                    />
                ) : (
                    <ReportFields reportForm={reportForm} />
                )}
            </View>
            {draftConflict && (
                <DialogModal
                    title="Replace your draft?"
                    message={`You haven’t sent this ${type === 'place' ? type : `${type} report`} yet. Starting a new one discards it.`}
                    confirmLabel="Start new"
                    cancelLabel="Keep draft"
                    isDestructive
                    onConfirm={draftConflict.replaceDraft}
                    onCancel={draftConflict.keepDraft}
                />
            )}
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({ content: { gap: 12 } })

export default ReportScreen
