import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const MyReportsScreen: React.FC<RootScreenProps<'MyReports'>> = ({
    navigation,
}) => <ScreenFrame title="My reports" onBack={navigation.goBack} />

export default MyReportsScreen
