/** Rows in the layout of fueleconomy.gov's vehicles.csv. */
export const EPA_CSV = `year,make,model,baseModel,VClass,displ,cylinders,tCharger,sCharger,atvType,fuelType1,eng_dscr,trany,drive
2019,Dodge,Durango AWD,Durango,Sport Utility Vehicle,3.6,6,,,,Regular Gasoline,,Automatic 8-spd,All-Wheel Drive
2019,Dodge,Durango RWD,Durango,Sport Utility Vehicle,3.6,6,,,,Regular Gasoline,,Automatic 8-spd,Rear-Wheel Drive
2019,Dodge,Durango AWD,Durango,Sport Utility Vehicle,5.7,8,,,,Regular Gasoline,,Automatic (S6),All-Wheel Drive
2008,Scion,tC,tC,Subcompact Cars,2.4,4,,,,Regular Gasoline,,Automatic 4-spd,Front-Wheel Drive
2008,Scion,tC,tC,Subcompact Cars,2.4,4,,,,Regular Gasoline,,Manual 5-spd,Front-Wheel Drive
2014,Infiniti,QX60 FWD,QX60,Sport Utility Vehicle,3.5,6,,,,Premium Gasoline,,Automatic (AV-S7),Front-Wheel Drive
2014,Infiniti,QX60 AWD,QX60,Sport Utility Vehicle,3.5,6,,,,Premium Gasoline,,Automatic (AV-S7),All-Wheel Drive
`;
