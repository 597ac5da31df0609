export function deleteVehicleMessages() {}
