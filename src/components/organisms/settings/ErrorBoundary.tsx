import React from 'react'

interface ErrorBoundaryProps extends React.PropsWithChildren {
    fallback: React.ReactNode
}

/** Shows fallback after children throw while rendering, until it is remounted. */
class ErrorBoundary extends React.Component<
    ErrorBoundaryProps,
    { hasError: boolean }
> {
    state = { hasError: false }

    static getDerivedStateFromError(): { hasError: boolean } {
        return { hasError: true }
    }

    render(): React.ReactNode {
        return this.state.hasError ? this.props.fallback : this.props.children
    }
}

export default ErrorBoundary
