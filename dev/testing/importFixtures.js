import { inspectFile } from '../commands/inspectFile';

const NOW_MS = Date.parse('2026-06-01T12:00:00.000Z');

export const joinRows = (...lines) => `${lines.join('\n')}\n`;

/** Runs the importer on text or bytes, with its suggested answers. */
export function inspectContent(content, name = 'log.csv') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return inspectFile({ name, bytes }, NOW_MS);
}

export const FUELIO_EXPORT = joinRows(
  '"## Vehicle"',
  '"Name","Description","DistUnit","FuelUnit","ConsumptionUnit","ImportCSVDateFormat","VIN","Insurance","Plate","Make","Model","Year","TankCount","Tank1Type","Tank2Type","Active","Tank1Capacity","Tank2Capacity","FuelUnitTank2","FuelConsumptionTank2"',
  '"Family car","","0","4","0","yyyy-MM-dd","","","AB-123-CD","Fiat","Panda","2018","2","500","100","1","12.0","35.0","0","0"',
  '"## Log"',
  '"Data","Odo (km)","kg","Full","Price (optional)","l/100km (optional)","latitude (optional)","longitude (optional)","City (optional)","Notes (optional)","Missed","TankNumber","FuelType","VolumePrice","StationID (optional)","ExcludeDistance","UniqueId","TankCalc"',
  '"2025-03-20 08:10","20700.0","14.0","1","19.6","3.5","0.0","0.0","Northgate","","0","1","501","1.4","0","25.0","4","0.0"',
  '"2025-03-12 19:00","20450.0","20.0","2","36.0",,"0.0","0.0",,"","0","2","0","1.8","0","0.0","3","22.0"',
  '"2025-03-08 09:30","20300.0","12.0","1","16.8","4.0","0.0","0.0","Northgate","Two\nlines","0","1","501","1.4","0","0.0","2","0.0"',
  '"2025-03-01","20000.0","11.5","1","16.1",,"0.0","0.0",,"","0","1","-1","1.4","0","0.0","1","0.0"',
  '"## CostCategories"',
  '"CostTypeID","Name","priority","color"',
  '"1","Huolto","0",""',
  '"31","Vakuutus","0",""',
  '"32","Péage","0",""',
  '"## Costs"',
  '"CostTitle","Date","Odo","CostTypeID","Notes","Cost","flag","idR","read","RemindOdo","RemindDate","isTemplate","RepeatOdo","RepeatMonths","isIncome","UniqueId"',
  '"Spark plugs","2025-03-10 10:00","20400","1","","89.9","0","0","1","0","2011-01-01","0","0","0","0","1"',
  '"Annual cover","2025-03-11 10:00","0","31","","420.0","0","0","1","0","2011-01-01","0","0","0","0","2"',
  '"A7","2025-03-13 10:00","0","32","","12.3","0","0","1","0","2011-01-01","0","0","0","0","3"',
  '"Inspection","2025-03-14 10:00","0","1","","0.0","0","0","0","0","2026-03-14","0","0","0","0","4"',
  '"Monthly wash","2025-03-15 10:00","0","1","","9.0","0","0","0","0","2011-01-01","1","0","0","0","5"',
  '"Car share","2025-03-16 10:00","0","1","","30.0","0","0","0","0","2011-01-01","0","0","0","1","6"',
);

export const DRIVVO_PHONE_EXPORT = joinRows(
  '##Refuelling',
  '"Odômetro (km)","Data","Combustível","Preço / L","Valor total","Volume","Completou o tanque","Segundo combustível","Preço / L","Valor total","Volume","Completou o tanque" 2,"Terceiro combustível","Preço / L","Valor total","Volume","Completou o tanque" 3,"Média","Posto de combustível","Motivo","Observação"',
  '"5500.0","2024-02-10 08:00:00","Diesel S10","6.000","180.004","30.000","Sim","GLP","3.0","30","10","Não","","0","0","0","Não","6,0 L/100km","Posto Sul","","Viagem"',
  '"5000.0","2024-02-01 08:00:00","Diesel S10","6.000","240","40.000","Sim","","0","0","0","Não","","0","0","0","Não","0 L/100km","Posto Sul","",""',
  '',
  '##Expense',
  '"Odômetro (km)","Data","Valor total","Tipo de despesa","Local","Motivo","Observação"',
  '"0.0","2024-02-03 09:00:00","12","Estacionamento","Centro","","Duas horas"',
  '',
  '##Service',
  '"Odômetro (km)","Data","Valor total","Tipo de serviço","Local","Observação"',
  '"5200.0","2024-02-05 09:00:00","25","Filtro de ar","Oficina",""',
  '"5200.0","2024-02-05 09:00:00","25","Palhetas","Oficina",""',
  '',
  '##Income',
  '"Odômetro (km)","Data","Valor"',
  '"5300.0","2024-02-06 09:00:00","80"',
);

export const DRIVVO_WEB_EXPORT = joinRows(
  '#Refueling',
  '"Vehicle Name","Odometer (km)","Date","Fuel",  "Price / gal",  "Total cost",  "Volume","Filled tank completely","Second fuel","Price / gal","Total cost","Volume","Filled tank completely 2","Third fuel","Price / gal","Total cost","Volume","Filled tank completely 3","Gas station","Notes"',
  '"Van","800","2024-05-02 08:15","Diesel","1.5","60","40.000","Yes","","0","0","0","No","","0","0","0","No","%u017Dalec","Caf%E9 at 50%"',
  '"Bike","300","2024-05-03 08:15","Gasoline","1.6","16","10.000","Yes","","0","0","0","No","","0","0","0","No","",""',
);

export const FUELLY_EXPORT = joinRows(
  'car_name, model, mpg,  odometer, miles, gallons, price, city_percentage, fuelup_date, date_added, tags, notes, missed_fuelup, partial_fuelup, latitude, longitude, brand',
  '"wagon","Subaru Outback",0,31200.0,500,11,3.5,50,2023-04-30,2023-04-30 10:00:00,"","",1,0,,,""',
  '"wagon","Subaru Outback",0,30700.0,0,12,3.5,50,2023-04-20,2023-04-20 10:00:03,"","",0,0,,,""',
  '"wagon","Subaru Outback",25,30700.0,250,12,3.5,50,2023-04-20,2023-04-20 10:00:00,"","",0,0,,,""',
  '"wagon","Subaru Outback",0,30450.0,150,4,3.5,50,2023-04-12,2023-04-12 10:00:00,"","",0,1,,,""',
  '"wagon","Subaru Outback",30,30300.0,300,10,3.459,50,2023-04-08,2023-04-08 10:00:00,"ski","",0,0,,,"Hilltop"',
  '"wagon","Subaru Outback",0,30000.0,0,13,3.5,50,2023-04-01,2023-04-01 10:00:00,"","",0,0,,,""',
);

export const SPRITMONITOR_EXPORT = joinRows(
  'Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Reifen;Strecken;Fahrweise;Kraftstoff;Bemerkung;Verbrauch',
  '20.09.2025;43500,00;500,00;30,00;51,00;"EUR";1;1;14;2;1;"";6,00',
  '04.08.2025;41000,00;;10,00;12,00;"EUR";1;1;14;2;21;"";',
  '03.08.2025;41000,00;500,00;25,00;45,50;"CHF";1;1;14;2;1;"Felgen 17\\"; neu \\"matt\\"";5,00',
  '02.07.2025;40500,00;500,00;35,00;59,50;"EUR";1;1;14;2;1;"";7,00',
  '01.06.2025;40000,00;0,00;45,00;76,50;"EUR";3;1;14;2;1;"";',
);

export const LUBELOGGER_FUEL_EXPORT = joinRows(
  'Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp,Notes,Tags,extrafield_Pump',
  '5/8/2025,1000,40,70.10,0,True,False,,,',
  '5/30/2025,1500,30,52.25,6,True,False,Ring road,work,4',
);

export const SPREADSHEET = joinRows(
  'Date;Type;Odometer (km);Trip;Litres;Cost (€);Full',
  '14.01.2025;Fuel;45.210;;41,2;72,10;x',
  '02.02.2025;Fuel;;620;38,75;68,20;x',
  '10.02.2025;Toll;;;;8,40;',
);
