import React, { useEffect, useRef, useState } from 'react'
import { SHAPE_LABELS, getDrawingHint } from '../../utils/describe-area'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { areaSaved, selectAreas } from '../../store/slices/areas-slice'
import { useAppDispatch, useAppSelector } from '../../hooks/use-app-store'
import AreaDraftOverlay from '../../components/organisms/areas/AreaDraftOverlay'
import DiscardPrompt from '../../components/organisms/DiscardPrompt'
import type { MapHandle } from '../../types/map'
import MapHint from '../../components/molecules/MapHint'
import PillButton from '../../components/atoms/PillButton'
import PolygonControls from '../../components/organisms/areas/PolygonControls'
import PositionMarker from '../../components/organisms/map/PositionMarker'
import RadiusControls from '../../components/organisms/areas/RadiusControls'
import type { RootScreenProps } from '../../types/navigation'
import { SCREEN_PADDING } from '../../theme/metrics'
import SaveAreaDialog from '../../components/organisms/areas/SaveAreaDialog'
import type { ScanArea } from '../../types/geometry'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import SegmentedControl from '../../components/molecules/SegmentedControl'
import ThemedMap from '../../components/organisms/map/ThemedMap'
import { v4 as createUuid } from 'uuid'
import { fitCamera } from '../../domain/map-camera'
import { getValidShape } from '../../domain/area-draft'
import { listOptions } from '../../utils/labels'
import { useAreaDraft } from '../../hooks/use-area-draft'
import { useInitialCamera } from '../../hooks/use-initial-camera'

const SHAPE_OPTIONS = listOptions(SHAPE_LABELS)

const AreaEditorScreen: React.FC<RootScreenProps<'AreaEditor'>> = ({
    navigation,
    route,
}) => {
    const dispatch = useAppDispatch()
    const savedArea = useAppSelector(state =>
        selectAreas(state).find(area => area.id === route.params?.areaId),
    )
    const { draft, isModified, applyAction } = useAreaDraft(savedArea)
    const shape = getValidShape(draft)
    const [step, setStep] = useState<'drawing' | 'naming' | 'saved'>('drawing')
    const mapRef = useRef<MapHandle>(null)
    const fallbackCamera = useInitialCamera()
    const { width, height } = useWindowDimensions()
    const viewportSize = Math.min(width * 0.8, height * 0.36)

    useEffect(() => {
        if (step === 'saved') navigation.goBack()
    }, [step, navigation])

    const changeRadius = (radiusM: number): void => {
        applyAction({ type: 'radiusChanged', radiusM })
        if (shape?.shape === 'circle')
            mapRef.current?.moveCamera(
                fitCamera({ ...shape, radiusM }, viewportSize),
            )
    }

    const saveArea = ({
        id,
        name,
        active,
    }: Pick<ScanArea, 'id' | 'name' | 'active'>): void => {
        if (!shape) return
        dispatch(areaSaved({ ...shape, id, name, active }))
        setStep('saved')
    }

    return (
        <ScreenFrame
            title={savedArea?.name ?? 'New area'}
            onBack={navigation.goBack}
            isScrollable={false}
            footer={
                <>
                    <SegmentedControl
                        label="Shape"
                        options={SHAPE_OPTIONS}
                        value={draft.shape}
                        onChange={value =>
                            applyAction({ type: 'shapeChosen', shape: value })
                        }
                    />
                    <View style={styles.controls}>
                        {draft.shape === 'circle' ? (
                            <RadiusControls
                                radiusM={draft.radiusM}
                                onChange={changeRadius}
                            />
                        ) : (
                            <PolygonControls
                                draft={draft}
                                onAction={applyAction}
                            />
                        )}
                    </View>
                    <PillButton
                        label="Save area"
                        isDisabled={!shape}
                        onPress={() =>
                            savedArea ? saveArea(savedArea) : setStep('naming')
                        }
                    />
                </>
            }>
            <ThemedMap
                ref={mapRef}
                accessibilityLabel="Area map"
                initialCamera={
                    shape ? fitCamera(shape, viewportSize) : fallbackCamera
                }
                onPress={coordinate =>
                    applyAction({ type: 'mapPressed', coordinate })
                }>
                <PositionMarker />
                <AreaDraftOverlay draft={draft} onAction={applyAction} />
            </ThemedMap>
            <View style={styles.hint}>
                <MapHint text={getDrawingHint(draft)} />
            </View>
            {step === 'naming' && (
                <SaveAreaDialog
                    onSave={details =>
                        saveArea({ ...details, id: createUuid() })
                    }
                    onCancel={() => setStep('drawing')}
                />
            )}
            <DiscardPrompt hasUnsavedChanges={isModified && step !== 'saved'} />
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({
    hint: {
        alignItems: 'center',
        paddingTop: 8,
        paddingHorizontal: SCREEN_PADDING,
        pointerEvents: 'none',
    },
    /** Fits every state of the controls, so that the map does not resize between presses. */
    controls: { minHeight: 72, justifyContent: 'center' },
})

export default AreaEditorScreen
