import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const EditReportScreen: React.FC<RootScreenProps<'EditReport'>> = ({
    navigation,
}) => <ScreenFrame title="Edit report" onBack={navigation.goBack} />

export default EditReportScreen
