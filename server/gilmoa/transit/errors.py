class TransitFileError(Exception):
    """The file cannot be imported. The message names the cause for the operator."""
