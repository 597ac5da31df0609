export function deleteVehicleDocuments() {}

export function deleteUnattachedDocuments() {}
